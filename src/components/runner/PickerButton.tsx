import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText, Icon, Touchable, type IconComponent } from '../ui';

interface Props {
  label: string;
  placeholder: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A field that shows the chosen value and opens a picker. */
export function PickerButton({
  label,
  placeholder,
  valueText,
  icon,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const text = valueText || placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, { backgroundColor: colors.control }]}
    >
      <AppText
        color={valueText ? 'foreground' : 'mutedForeground'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={icon} color="mutedForeground" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.field,
  },
  text: { flex: 1 },
});
