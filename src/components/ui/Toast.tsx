import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast as ToastContent } from '../../services/ToastStore';
import {
  contentColumn,
  cornerRadius,
  MOTION_DURATION_MS,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

// Clears the tallest footer, the Editor's toolbar.
const FOOTER_CLEARANCE = 124;

export function Toast({
  message,
  isError,
  isAtBottomEdge,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = isAtBottomEdge ? spacing.sm : FOOTER_CLEARANCE;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.overlay, { bottom: insets.bottom + bottomOffset }]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeIn.duration(MOTION_DURATION_MS)}
      >
        <View
          style={[
            styles.toast,
            {
              backgroundColor: colors.selectedControl,
              borderColor: colors.switchTrack,
            },
          ]}
        >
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
        </View>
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
    borderWidth: 1,
    borderRadius: cornerRadius.card,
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
