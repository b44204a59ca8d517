import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arrival } from '../../checkin/attendance';
import type { Guest } from '../../checkin/guests';
import {
  formatArrival,
  getGuestName,
  getUnexpectedLabel,
} from '../../checkin/guestText';
import type { AnswerField } from '../../responses/answerFields';
import { spacing, useTheme } from '../../theme';
import { AppText, Badge, Button, Sheet } from '../ui';

export interface ArrivedGuest {
  guest: Guest;
  arrival: Arrival;
}

interface Props extends ArrivedGuest {
  detailFields: readonly AnswerField[];
  isOpen: boolean;
  onUndo: (guest: Guest, arrival: Arrival) => void;
  onClose: () => void;
}

/** Opens for a guest who has arrived, so that a second tap never undoes a check-in by itself. */
export function GuestSheet({
  guest,
  arrival,
  detailFields,
  isOpen,
  onUndo,
  onClose,
}: Props): ReactNode {
  const unexpectedLabel = getUnexpectedLabel(guest);
  return (
    <Sheet
      isOpen={isOpen}
      title={getGuestName(guest)}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Undo check-in"
            icon={Undo2}
            variant="destructive"
            onPress={() => {
              onClose();
              onUndo(guest, arrival);
            }}
          />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <View style={styles.badges}>
        <Badge icon={Check} label={formatArrival(arrival)} />
        {unexpectedLabel && <Badge label={unexpectedLabel} tone="neutral" />}
      </View>
      {guest.email !== guest.name && (
        <GuestDetail label="Email" text={guest.email} />
      )}
      {detailFields.map((field, index) => (
        <GuestDetail
          key={field.questionId}
          label={field.title}
          text={guest.details[index]}
        />
      ))}
    </Sheet>
  );
}

interface DetailProps {
  label: string;
  text: string | undefined;
}

function GuestDetail({ label, text }: DetailProps): ReactNode {
  const { colors } = useTheme();
  if (!text) {
    return null;
  }
  return (
    <View style={[styles.detail, { borderTopColor: colors.separator }]}>
      <AppText variant="caption" color="mutedForeground">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  detail: {
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
