import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SkeletonBar } from '../ui';

const TITLE_WIDTHS = ['75%', '55%', '60%'] as const;

/** The outline of KioskStartSheet's title, instructions and button. */
export function KioskStartSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.column}
    >
      <SkeletonBar width="50%" height={18} />
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBar width={36} height={36} />
          <View style={styles.text}>
            <SkeletonBar width={width} />
            <SkeletonBar height={10} />
            <SkeletonBar width="40%" height={10} />
          </View>
        </View>
      ))}
      <SkeletonBar height={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xxl, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
