import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getItemTitle } from '../../editor/itemNames';
import { getItemPoints } from '../../forms/points';
import {
  getItemImage,
  isChoiceQuestion,
  type ChoiceQuestion,
  type Item,
} from '../../forms/types';
import { cornerRadius, iconSize, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Badge, Icon } from '../ui';
import { getTypeLabel } from './itemLabels';

const MAX_OPTION_BADGE_COUNT = 4;

interface Props {
  item: Item;
  /** Set for a section. */
  sectionNumber?: number;
}

/** An item's title, description, image and first options. */
export function ItemSummary({ item, sectionNumber }: Props): ReactNode {
  const { colors } = useTheme();
  const image = getItemImage(item);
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
      {item.kind === 'question' && isChoiceQuestion(item.question) && (
        <OptionBadges question={item.question} />
      )}
    </View>
  );
}

function OptionBadges({ question }: { question: ChoiceQuestion }): ReactNode {
  const hiddenCount = question.options.length - MAX_OPTION_BADGE_COUNT;
  const shownOptions = question.options.slice(0, MAX_OPTION_BADGE_COUNT);
  return (
    <View style={styles.badges}>
      {shownOptions.map((option, index) => {
        const isCorrect = question.correctAnswers.includes(option.value);
        return (
          <Badge
            key={index}
            label={option.isOther ? 'Other…' : option.value}
            tone={isCorrect ? 'primary' : 'neutral'}
            icon={isCorrect ? Check : undefined}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Badge label={`+${hiddenCount} more`} tone="neutral" />
      )}
    </View>
  );
}

/** "Multiple choice · 5 pts", after the type's icon. */
export function ItemTypeLine({ item }: { item: Item }): ReactNode {
  const { label, icon } = getTypeLabel(item);
  const points = getItemPoints(item);
  const details = [
    label,
    points > 0 && formatCount(points, 'pt'),
    item.kind === 'unsupported' && 'Read-only',
  ];
  return (
    <View style={[styles.row, styles.text]}>
      <Icon icon={icon} size={iconSize.small} color="mutedForeground" />
      <AppText variant="caption" color="mutedForeground" style={styles.text}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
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
