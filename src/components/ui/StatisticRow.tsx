import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  statistics: readonly { label: string; value: string }[];
}

/** Up to three headline figures side by side. They wrap when large text leaves no room. */
export function StatisticRow({ statistics }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <AppText variant="title" isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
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
    paddingRight: 0,
    paddingLeft: spacing.md,
  },
});
