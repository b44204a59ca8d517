import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, MOTION_DURATION_MS, spacing } from '../theme';
import { AppText, FloatingCard, IconButton, IconTile, Touchable } from './ui';

interface Props {
  formTitle: string;
  onPress: () => void;
  onDismiss: () => void;
}

export function NewResponseBanner({
  formTitle,
  onPress,
  onDismiss,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const label = `New response to ${formTitle}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Animated.View
      pointerEvents="box-none"
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[styles.overlay, { top: insets.top }]}
    >
      <FloatingCard style={styles.banner}>
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          <IconTile icon={BellRing} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">New response</AppText>
            <AppText variant="caption" numberOfLines={1}>
              {formTitle}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss notification"
          color="mutedForeground"
          onPress={onDismiss}
        />
      </FloatingCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...contentColumn,
    position: 'absolute',
    paddingHorizontal: spacing.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  text: { flex: 1 },
});
