import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attendance } from '../../checkin/attendance';
import { formatInlineTime } from '../../checkin/guestText';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Badge, Card, ProgressBar, TextButton } from '../ui';

interface Props {
  attendance: Attendance;
  updatedAtMs: number;
  isStored: boolean;
  onChangeSetup: () => void;
}

export function HeadCountCard({
  attendance: { arrivedCount, expectedGuests },
  updatedAtMs,
  isStored,
  onChangeSetup,
}: Props): ReactNode {
  const expectedCount = expectedGuests.length;
  return (
    <Card>
      <View style={[styles.row, styles.countRow]}>
        <AppText variant="headline" color="mutedForeground" isTabular>
          <AppText variant="largeTitle" isTabular>
            {formatNumber(arrivedCount)}
          </AppText>
          {` of ${formatNumber(expectedCount)} arrived`}
        </AppText>
        {isStored ? (
          <Badge label="Works offline" />
        ) : (
          <Badge label="Not saved" tone="warning" />
        )}
      </View>
      <ProgressBar
        label="Guests arrived"
        ratio={arrivedCount / Math.max(expectedCount, 1)}
        height={8}
      />
      <View style={styles.row}>
        <AppText variant="caption" color="mutedForeground" style={styles.age}>
          Guest list from {formatInlineTime(updatedAtMs)}
        </AppText>
        <View style={styles.setupButton}>
          <TextButton
            label="Set up"
            accessibleName="Set up guest list"
            variant="captionStrong"
            onPress={onChangeSetup}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  countRow: { flexWrap: 'wrap' },
  age: { flex: 1 },
  // The touch target extends into the card's padding.
  setupButton: { marginVertical: -spacing.md },
});
