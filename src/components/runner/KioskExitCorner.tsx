import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { IconTile } from '../ui';

const EXIT_PRESS_DURATION_MS = 2_000;
const CORNER_SIZE = 56;

/** An invisible target in the top right corner, which reacts only to a long press. */
export function KioskExitCorner({
  onLongPress,
}: {
  onLongPress: () => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label="Exit kiosk"
      accessibilityHint="Press and hold, then unlock the device"
      accessibilityActions={[{ name: 'longpress', label: 'Exit kiosk' }]}
      onAccessibilityAction={() => onLongPress()}
      delayLongPress={EXIT_PRESS_DURATION_MS}
      onLongPress={() => onLongPress()}
      style={[
        styles.corner,
        { width: CORNER_SIZE + insets.right, height: CORNER_SIZE + insets.top },
      ]}
    >
      {({ pressed }) => pressed && <IconTile icon={Lock} tone="neutral" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
});
