import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScrollColumn, type ScrollColumnProps } from './ScrollColumn';
import { Separator } from './Separator';
import { useScrollOverflow } from './useScrollOverflow';

// A footer of one button, and the column's bottom padding.
const FOCUSED_FIELD_OFFSET = 80;

interface Props extends Pick<ScrollColumnProps, 'ref' | 'testID' | 'children'> {
  hasFooter?: boolean;
}

/** A sheet's content, with a hairline wherever it passes under the header or the footer. */
export function SheetScrollColumn({
  hasFooter = false,
  ...columnProps
}: Props): ReactNode {
  const hasKeyboardOpened = useHasKeyboardOpened();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <Separator isVisible={isOverflowing && isScrolled} />
      <ScrollColumn
        {...columnProps}
        {...measurementProps}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        // A sheet rises with the keyboard, so a scroll computed from the field's position at focus
        // would move it out of view.
        enabled={hasKeyboardOpened}
        // A change of bottomOffset makes the library measure the field again and scroll to it.
        bottomOffset={hasKeyboardOpened ? FOCUSED_FIELD_OFFSET : 0}
        disableScrollOnKeyboardHide
        contentContainerStyle={[
          styles.content,
          hasFooter && styles.contentAboveFooter,
        ]}
      />
      {hasFooter && <Separator isVisible={isOverflowing} />}
    </>
  );
}

/** True from the end of the keyboard's opening animation to the end of its closing animation. */
function useHasKeyboardOpened(): boolean {
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', () => setHasOpened(true)),
      KeyboardEvents.addListener('keyboardDidHide', () => setHasOpened(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return hasOpened;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.sm },
});
