import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasArrived, type AttendanceRow } from '../../checkin/attendance';
import { describeGuest, getGuestName } from '../../checkin/guestText';
import { spacing } from '../../theme';
import { AppText, SelectionMark, Touchable } from '../ui';

interface Props {
  row: AttendanceRow;
  onPress: (row: AttendanceRow) => void;
}

export const GuestRow = memo(({ row, onPress }: Props): ReactNode => {
  const name = getGuestName(row);
  const detail = describeGuest(row);
  return (
    <Touchable
      role="checkbox"
      aria-label={detail ? `${name}, ${detail}` : name}
      aria-checked={hasArrived(row)}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.line}>
          {name}
        </AppText>
        {detail !== '' && (
          <AppText
            variant="caption"
            color="mutedForeground"
            numberOfLines={2}
            style={styles.line}
          >
            {detail}
          </AppText>
        )}
      </View>
      <SelectionMark isSelected={hasArrived(row)} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  // A right-to-left name stays in the column that the eye scans.
  line: { textAlign: 'left' },
});
