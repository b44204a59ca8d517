import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { AttendanceRow } from '../../checkin/attendance';
import { describeGuest, getGuestName } from '../../checkin/guestText';
import { AppText, Button, Sheet } from '../ui';

interface Props {
  row: AttendanceRow;
  isOpen: boolean;
  onUndo: (row: AttendanceRow) => void;
  onClose: () => void;
}

/** Opens for a guest who has arrived, so that a second tap never undoes a check-in by itself. */
export function GuestSheet({ row, isOpen, onUndo, onClose }: Props): ReactNode {
  const { name, email } = row.guest;
  return (
    <Sheet
      isOpen={isOpen}
      title={getGuestName(row)}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Undo check-in"
            icon={Undo2}
            variant="destructive"
            onPress={() => {
              onClose();
              onUndo(row);
            }}
          />
          <Button label="Done" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="mutedForeground">{describeGuest(row)}</AppText>
      {email !== '' && email !== name && (
        <AppText color="mutedForeground">{email}</AppText>
      )}
    </Sheet>
  );
}
