import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'primary', icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={12} color={text} />}
      <AppText
        variant="badge"
        color={text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.field,
  },
  label: { flexShrink: 1 },
});
