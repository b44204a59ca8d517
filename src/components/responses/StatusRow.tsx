import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { ProgressBar } from '../ui';

interface Props {
  progress: { label: string; ratio: number } | null;
  children: ReactNode;
}

/** The line above the tabs. Its progress bar adds no height, so the tabs never move. */
export function StatusRow({ progress, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {children}
      {progress && (
        <View style={styles.progress}>
          <ProgressBar {...progress} height={3} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  progress: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xs,
    left: spacing.lg,
    pointerEvents: 'none',
  },
});
