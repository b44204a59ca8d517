import { useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { contentColumn, spacing } from '../../theme';
import { BottomInsetContext } from './BottomInset';

// Keeps the focused field and its error text above a footer that sits on the keyboard.
const FOCUSED_FIELD_OFFSET = 112;
// Keeps the scroll inset above zero when the keyboard drops its suggestion bar between renders.
const SUGGESTION_BAR_HEIGHT = 48;

export type ScrollColumnProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** A centered, scrolling column that keeps the focused field above the keyboard. */
export function ScrollColumn({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollColumnProps): ReactNode {
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottomInset = useContext(BottomInsetContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      // Screen and Sheet already end at the keyboard, so this cancels the library's own inset.
      extraKeyboardSpace={Math.min(SUGGESTION_BAR_HEIGHT - keyboardHeight, 0)}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.column,
        bottomInset > 0 && { paddingBottom: spacing.lg + bottomInset },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
