import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arrival } from '../../checkin/attendance';
import type { Guest } from '../../checkin/guests';
import { describeGuest, getGuestName } from '../../checkin/guestText';
import { spacing } from '../../theme';
import { AppText, SelectionMark, Touchable } from '../ui';

interface Props {
  guest: Guest;
  arrival: Arrival | undefined;
  onPress: (guest: Guest) => void;
}

export const GuestRow = memo(
  ({ guest, arrival, onPress }: Props): ReactNode => {
    const name = getGuestName(guest);
    const detail = describeGuest(guest, arrival);
    const hasArrived = arrival !== undefined;
    return (
      <Touchable
        role="checkbox"
        aria-label={detail ? `${name}, ${detail}` : name}
        aria-checked={hasArrived}
        onPress={() => onPress(guest)}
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
        <SelectionMark isSelected={hasArrived} />
      </Touchable>
    );
  },
);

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
  // A right-to-left name aligns with the other names.
  line: { textAlign: 'left' },
});
