import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, useTheme } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  height?: number;
}

export function ProgressBar({ label, ratio, height = 4 }: Props): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(ratio, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.control }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${percentage}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: cornerRadius.pill },
});
