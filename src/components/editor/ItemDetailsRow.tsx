import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isGradedGrid } from '../../editor/restrictions';
import { isAnswerableItem, type Item } from '../../forms/types';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText, Switch } from '../ui';
import { ItemTypeLine } from './ItemTypeLine';

// Both widths are at a font scale of 1.
const MIN_TYPE_WIDTH = 116;
const MIN_SINGLE_LINE_WINDOW_WIDTH = 375;

interface Props {
  item: Item;
  isReadOnly: boolean;
  onOpen: () => void;
  onChangeRequired: (isRequired: boolean) => void;
}

/** The last row of an item's card. Under large text, the Required switch wraps below the type. */
export function ItemDetailsRow({
  item,
  isReadOnly,
  onOpen,
  onChangeRequired,
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_SINGLE_LINE_WINDOW_WIDTH * fontScale;
  const isAnswerable = isAnswerableItem(item);
  return (
    <View style={styles.row}>
      {/* Extends the touch target of the title, which screen readers use. */}
      <Pressable
        accessible={false}
        onPress={onOpen}
        style={[styles.type, { flexBasis: MIN_TYPE_WIDTH * fontScale }]}
      >
        <ItemTypeLine item={item} isStacked={isNarrow && isAnswerable} />
      </Pressable>
      {isAnswerable && (
        <View style={styles.required}>
          <AppText aria-hidden variant="caption" color="mutedForeground">
            Required
          </AppText>
          <Switch
            label="Required"
            value={item.required}
            isDisabled={isReadOnly || isGradedGrid(item)}
            onChange={onChangeRequired}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  type: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  required: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
