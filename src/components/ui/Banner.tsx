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
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { TextButton } from './TextButton';

interface Props {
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
}: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[isInset && styles.inset, { backgroundColor: colors[tint] }]}>
      <View style={styles.content}>
        <Icon icon={icon} size={iconSize.small} color={text} />
        <AppText
          role="alert"
          aria-live="polite"
          variant="captionStrong"
          color={text}
          style={styles.message}
        >
          {message}
        </AppText>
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
  message: { flex: 1, paddingVertical: 10 },
});
