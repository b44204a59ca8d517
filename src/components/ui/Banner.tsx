import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  contentColumn,
  cornerRadius,
  iconSize,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../theme';
import { AlertText } from './AlertText';
import { Icon, type IconComponent } from './Icon';
import { TextButton } from './TextButton';
import { useIsLargeText } from './useIsLargeText';

export interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Rounded, for use inside a column or a sheet instead of below the app bar. */
  isInset?: boolean;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  isInset,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[isInset && styles.inset, { backgroundColor: colors[tint] }]}>
      <View style={[styles.content, isInset && styles.insetContent]}>
        {!isLargeText && (
          <Icon icon={icon} size={iconSize.small} color={text} />
        )}
        <AlertText variant="captionStrong" color={text} style={styles.message}>
          {message}
        </AlertText>
        {action && (
          <TextButton {...action} variant="captionStrong" color="foreground" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { borderRadius: cornerRadius.card },
  content: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  insetContent: { paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: 10 },
});
