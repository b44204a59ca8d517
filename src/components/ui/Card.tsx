import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

/** A bordered card that is drawn above a screen's content. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.floatingCard,
        {
          backgroundColor: colors.floatingCard,
          borderColor: colors.floatingCardBorder,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: cornerRadius.card,
  },
  floatingCard: { borderWidth: 1, borderRadius: cornerRadius.card },
});
