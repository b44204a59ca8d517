import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing, useTheme } from '../../theme';

// Keeps the focused field and its error text above a footer that sits on the keyboard.
const FOCUSED_FIELD_OFFSET = 112;
// Keeps the scroll inset above zero when the keyboard drops its suggestion bar between renders.
const SUGGESTION_BAR_HEIGHT = 48;

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export type ScrollColumnProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** A centered, scrolling column that keeps the focused field above the keyboard. */
export function ScrollColumn({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollColumnProps): ReactNode {
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      // Screen and Sheet already end at the keyboard, so this cancels the library's own inset.
      extraKeyboardSpace={Math.min(SUGGESTION_BAR_HEIGHT - keyboardHeight, 0)}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.column, contentContainerStyle]}
    />
  );
}

/** The screen's main actions, fixed below its content and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderTopColor: colors.separator }]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
