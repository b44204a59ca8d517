import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText, SelectionMark, Touchable } from '../ui';

interface Props {
  label: string;
  /** The name for screen readers, when `label` is ambiguous without its surroundings. */
  accessibleName?: string;
  isMultiple: boolean;
  isSelected: boolean;
  /** Takes an equal share of a row, with its label below the mark. */
  isTile?: boolean;
  onPress: () => void;
  /** Shown above the label. */
  children?: ReactNode;
}

export function OptionButton({
  label,
  accessibleName = label,
  isMultiple,
  isSelected,
  isTile,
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
      style={[styles.button, isTile && styles.tile, colorStyle]}
    >
      {children}
      <View style={isTile ? styles.column : styles.row}>
        <SelectionMark
          isSelected={isSelected}
          shape={isMultiple ? 'square' : 'circle'}
        />
        <AppText
          variant={isTile ? 'caption' : 'body'}
          isCentered={isTile}
          style={styles.label}
        >
          {label}
        </AppText>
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
  tile: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: 2 },
  column: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
