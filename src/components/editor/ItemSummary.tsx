import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { listItemBadges } from '../../editor/itemBadges';
import { getItemTitle } from '../../editor/itemNames';
import { getItemImage, type Item } from '../../forms/types';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText, Badge } from '../ui';

interface Props {
  item: Item;
  /** Set for a section. */
  sectionNumber?: number;
}

/** An item's title, description, image and badges. */
export function ItemSummary({ item, sectionNumber }: Props): ReactNode {
  const { colors } = useTheme();
  const image = getItemImage(item);
  const badges = listItemBadges(item);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {sectionNumber !== undefined && (
          <Badge label={`SECTION ${sectionNumber}`} />
        )}
        <AppText
          variant="bodyStrong"
          color={item.title ? 'foreground' : 'mutedForeground'}
          numberOfLines={3}
          style={styles.text}
        >
          {getItemTitle(item)}
        </AppText>
      </View>
      {item.description ? (
        <AppText variant="caption" color="mutedForeground" numberOfLines={2}>
          {item.description}
        </AppText>
      ) : null}
      {image && (
        <Image
          source={{ uri: image.uri }}
          aria-label={image.altText || 'Image'}
          style={[styles.thumbnail, { backgroundColor: colors.control }]}
        />
      )}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(({ label, isCorrect }, index) => (
            <Badge
              key={index}
              label={label}
              tone={isCorrect ? 'primary' : 'neutral'}
              icon={isCorrect ? Check : undefined}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  thumbnail: { width: 128, height: 80, borderRadius: cornerRadius.field },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
