import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Card, ScrollColumn, SkeletonBar } from '../ui';

const TILE_COUNT = 3;
const CHART_COUNT = 3;
const BAR_WIDTHS = ['90%', '65%', '35%'] as const;

/** The outline of the Summary tab. */
export function ResponsesSkeleton(): ReactNode {
  return (
    <ScrollColumn>
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={styles.column}
      >
        <SkeletonBar width="40%" />
        <Card style={styles.tabs} />
        <View style={styles.tiles}>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <Card key={index} style={styles.tile}>
              <SkeletonBar width="50%" height={16} />
              <SkeletonBar width="90%" />
            </Card>
          ))}
        </View>
        {Array.from({ length: CHART_COUNT }, (_, index) => (
          <Card key={index} style={styles.chart}>
            <SkeletonBar width="55%" />
            {BAR_WIDTHS.map(width => (
              <SkeletonBar key={width} width={width} height={8} />
            ))}
          </Card>
        ))}
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  tabs: { height: MIN_TOUCH_TARGET, marginTop: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  chart: { gap: spacing.xxl, paddingVertical: spacing.xxl },
});
