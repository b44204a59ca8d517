import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText, SelectionMark, Touchable } from '../ui';

interface Props {
  label: string;
  /** The name for screen readers, when `label` is ambiguous without its surroundings. */
  accessibleName?: string;
  isMultiple: boolean;
  isSelected: boolean;
  /** Shares a wrapping row with other options. */
  isCompact?: boolean;
  onPress: () => void;
  /** Shown above the label. */
  children?: ReactNode;
}

export function OptionButton({
  label,
  accessibleName = label,
  isMultiple,
  isSelected,
  isCompact,
  onPress,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.control, borderColor: colors.transparent };
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, colorStyle]}
    >
      {children}
      <View style={styles.row}>
        <SelectionMark
          isSelected={isSelected}
          shape={isMultiple ? 'square' : 'circle'}
        />
        <AppText style={styles.label}>{label}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: cornerRadius.field,
  },
  compact: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
