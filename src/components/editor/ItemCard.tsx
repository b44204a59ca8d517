import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edit } from '../../editor/edits';
import type { Failure } from '../../editor/failures';
import { getItemTitle } from '../../editor/itemNames';
import type { Item } from '../../forms/types';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { Spinner, Touchable } from '../ui';
import { DragHandle } from './DragHandle';
import { FailureNotice } from './FailureNotice';
import { ItemDetailsRow } from './ItemDetailsRow';
import { ItemSummary } from './ItemSummary';

/** The callbacks must keep their identity, so that an edit re-renders only its own card. */
interface Props {
  item: Item;
  sectionNumber: number | undefined;
  isSaving: boolean;
  isReadOnly: boolean;
  failure: Failure | undefined;
  onOpen: (item: Item) => void;
  onEdit: (edit: Edit) => void;
  onMoveBy: (itemId: string, offset: number) => void;
}

function ItemCardView({
  item,
  sectionNumber,
  isSaving,
  isReadOnly,
  failure,
  onOpen,
  onEdit,
  onMoveBy,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { itemId } = item;
  const title = getItemTitle(item);
  const isSection = item.kind === 'section';

  // `disabled` would dim the title, which must stay readable offline.
  function openItem(): void {
    if (!isReadOnly) {
      onOpen(item);
    }
  }

  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.card,
        { backgroundColor: isSection ? colors.background : colors.card },
      ]}
    >
      <DragHandle
        label={title}
        isDisabled={isReadOnly}
        onMoveBy={offset => onMoveBy(itemId, offset)}
      />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Touchable
            aria-label={`Edit ${title}`}
            aria-disabled={isReadOnly}
            onPress={openItem}
            style={[styles.summary, isSection && styles.sectionSummary]}
          >
            <ItemSummary item={item} sectionNumber={sectionNumber} />
          </Touchable>
          <View style={styles.spinner}>
            {isSaving && <Spinner label="Saving" />}
          </View>
        </View>
        {failure && <FailureNotice failure={failure} />}
        {!isSection && (
          <ItemDetailsRow
            item={item}
            isReadOnly={isReadOnly}
            onOpen={openItem}
            onChangeRequired={required =>
              onEdit({ type: 'updateItem', itemId, changes: { required } })
            }
          />
        )}
      </View>
    </View>
  );
}

export const ItemCard = memo(ItemCardView);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: cornerRadius.card,
  },
  content: { flex: 1, marginLeft: -spacing.xs, marginRight: spacing.lg },
  titleRow: { flexDirection: 'row', gap: spacing.xs },
  summary: { flex: 1, paddingTop: spacing.md },
  sectionSummary: { paddingVertical: 11 },
  // Always takes its width, so that the title does not wrap again during a save.
  spinner: { width: 20, paddingTop: spacing.md },
});
