import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

const MIN_REGULAR_WINDOW_WIDTH = 360;

interface Props {
  statistics: readonly { label: string; value: string }[];
}

/** Up to three headline figures side by side. They wrap when large text leaves no room. */
export function StatisticRow({ statistics }: Props): ReactNode {
  const isNarrowWindow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isNarrowWindow && styles.narrowTile]}
        >
          <AppText variant="title" isTabular>
            {value}
          </AppText>
          <AppText
            variant={isNarrowWindow ? 'footnote' : 'caption'}
            color="mutedForeground"
          >
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  narrowTile: { paddingLeft: spacing.md },
});
