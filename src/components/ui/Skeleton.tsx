import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { Card } from './Card';

const LINE_WIDTHS = ['60%', '85%', '40%'] as const;

interface Props {
  cardCount?: number;
  lineCount?: number;
}

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4, lineCount = 2 }: Props): ReactNode {
  const lines = Array.from({ length: lineCount }, (_, index) => (
    <SkeletonBar key={index} width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
  ));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {lines}
        </Card>
      ))}
    </View>
  );
}

interface BarProps {
  width?: DimensionValue;
  height?: number;
}

/** A placeholder for one line of text or one control. */
export function SkeletonBar({ width, height = 12 }: BarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.bar, { width, height, backgroundColor: colors.separator }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  bar: { borderRadius: cornerRadius.pill },
});
