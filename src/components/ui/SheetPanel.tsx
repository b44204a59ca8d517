import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  cornerRadius,
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import type { ScrollColumnProps } from './ScrollColumn';
import { Separator } from './Separator';
import { SheetScrollColumn } from './SheetScrollColumn';

const MIN_SCRIM_HEIGHT = 56;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps {
  /** The sheet's name. It is shown as a heading unless `header` is given. */
  title: string;
  /** A request to close: a swipe down, a tap on the scrim or Android's back button. */
  onClose: () => void;
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  scrollRef?: ScrollColumnProps['ref'];
  children: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: SheetPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.value }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      dragOffset.value = Math.max(event.translationY, 0);
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isSwipe =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isSwipe && !canceled) {
        scheduleOnRN(onClose);
      }
      // The owner may keep the sheet open to ask about unsaved text.
      dragOffset.value = withTiming(0, { duration: MOTION_DURATION_MS });
    },
  });

  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          { paddingTop: insets.top + MIN_SCRIM_HEIGHT },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View
                style={[styles.handle, { backgroundColor: colors.neutralFill }]}
              />
              {header === undefined ? (
                <AppText
                  role="heading"
                  variant="headline"
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </AppText>
              ) : (
                header
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollColumn ref={scrollRef} hasFooter={Boolean(footer)}>
              {children}
            </SheetScrollColumn>
          ) : (
            <>
              {children}
              {footer && <Separator />}
            </>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
  },
  header: { paddingHorizontal: spacing.lg },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: cornerRadius.pill,
  },
  title: { marginTop: spacing.md, marginBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
