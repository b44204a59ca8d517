import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSectionNumbers } from '../../editor/itemNames';
import { isAnswerableItem, type Item } from '../../forms/types';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';
import { ItemSummary } from './ItemSummary';
import { ItemTypeLine } from './ItemTypeLine';

/** The Editor's cards without their controls. */
export function ItemPreviewList({
  items,
}: {
  items: readonly Item[];
}): ReactNode {
  const sectionNumbers = getSectionNumbers(items);
  return (
    <View style={styles.list}>
      {items.map(item =>
        item.kind === 'section' ? (
          <View key={item.itemId} style={styles.section}>
            <ItemSummary
              item={item}
              sectionNumber={sectionNumbers.get(item.itemId)}
            />
          </View>
        ) : (
          <Card key={item.itemId}>
            <ItemSummary item={item} />
            <View style={styles.details}>
              <ItemTypeLine item={item} />
              {isAnswerableItem(item) && item.required && (
                <AppText variant="caption" color="mutedForeground">
                  Required
                </AppText>
              )}
            </View>
          </Card>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  section: { paddingVertical: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
