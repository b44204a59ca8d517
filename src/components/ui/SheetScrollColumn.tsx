import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScrollColumn, type ScrollColumnProps } from './Screen';

// A footer of one button, and the column's bottom padding.
const FOCUSED_FIELD_OFFSET = 80;

/**
 * A sheet rises with the keyboard, so a scroll computed from the field's position at focus would
 * move it out of view. This column scrolls only after the keyboard has opened.
 */
export function SheetScrollColumn(props: ScrollColumnProps): ReactNode {
  const [hasKeyboardOpened, setHasKeyboardOpened] = useState(false);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', () =>
        setHasKeyboardOpened(true),
      ),
      KeyboardEvents.addListener('keyboardDidHide', () =>
        setHasKeyboardOpened(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <ScrollColumn
      {...props}
      enabled={hasKeyboardOpened}
      // A change of bottomOffset makes the library measure the field again and scroll to it.
      bottomOffset={hasKeyboardOpened ? FOCUSED_FIELD_OFFSET : 0}
      disableScrollOnKeyboardHide
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
