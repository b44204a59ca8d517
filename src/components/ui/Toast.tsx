import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast as ToastContent } from '../../services/ToastStore';
import { contentColumn, MOTION_DURATION_MS, spacing } from '../../theme';
import { AppText } from './AppText';
import { FloatingCard } from './Card';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface Props extends ToastContent {
  footerHeight: number;
  onDismiss: () => void;
}

export function Toast({
  message,
  isError,
  action,
  footerHeight,
  onDismiss,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + footerHeight + spacing.sm;
  return (
    <KeyboardStickyView
      testID="toast"
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.overlay, { bottom }]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeIn.duration(MOTION_DURATION_MS)}
      >
        <FloatingCard style={styles.toast}>
          <View style={styles.content}>
            {isError && <Icon icon={CircleAlert} color="errorText" />}
            <AppText role="alert" style={styles.message}>
              {message}
            </AppText>
          </View>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </FloatingCard>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...contentColumn, position: 'absolute' },
  // Only the action takes touches, so that a toast never blocks the controls under it.
  toast: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: {
    pointerEvents: 'none',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 14 },
});
