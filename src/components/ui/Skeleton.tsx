import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { Card } from './Card';

const LINE_WIDTHS = ['60%', '85%', '40%'] as const;

interface Props {
  cardCount?: number;
  lineCount?: number;
}

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4, lineCount = 2 }: Props): ReactNode {
  const { colors } = useTheme();
  const lines = Array.from({ length: lineCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.line,
        {
          width: LINE_WIDTHS[index % LINE_WIDTHS.length],
          backgroundColor: colors.separator,
        },
      ]}
    />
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

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  line: { height: 12, borderRadius: cornerRadius.pill },
});
