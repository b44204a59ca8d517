import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Card, ListGroup, ScrollColumn, SkeletonBar } from '../ui';

const NAME_WIDTHS = ['50%', '65%', '40%', '60%', '45%', '55%'] as const;

/** The outline of the head count, the search field, the tabs and the guests. */
export function CheckInSkeleton(): ReactNode {
  return (
    <ScrollColumn>
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={styles.column}
      >
        <Card style={styles.headCount}>
          <SkeletonBar width="55%" height={24} />
          <SkeletonBar height={8} />
          <SkeletonBar width="45%" />
        </Card>
        <Card style={styles.control} />
        <Card style={styles.control} />
        <ListGroup>
          {NAME_WIDTHS.map(width => (
            <View key={width} style={styles.row}>
              <View style={styles.text}>
                <SkeletonBar width={width} />
                <SkeletonBar width="30%" height={10} />
              </View>
              <SkeletonBar width={24} height={24} />
            </View>
          ))}
        </ListGroup>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  headCount: { gap: spacing.lg },
  control: { height: MIN_TOUCH_TARGET },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
});
