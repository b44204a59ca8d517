import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Attendance } from '../../checkin/attendance';
import type { Guest } from '../../checkin/guests';
import { useCheckInActions } from '../../hooks/useCheckInActions';
import type { GuestList } from '../../hooks/useGuestList';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { CheckInBanner } from './CheckInBanner';
import { GuestRowList } from './GuestRowList';
import { GuestSheet, type ArrivedGuest } from './GuestSheet';
import { HeadCountCard } from './HeadCountCard';
import { SetupSheet } from './SetupSheet';

interface Props {
  guestList: GuestList;
  attendance: Attendance;
  updatedAtMs: number;
  onAddWalkIn: () => void;
}

export function AttendanceView({
  guestList,
  attendance,
  updatedAtMs,
  onAddWalkIn,
}: Props): ReactNode {
  const { store, checkInStore, detailFields, isStored } = guestList;
  const { checkInGuest, undoArrival } = useCheckInActions(checkInStore);
  const [openSheet, setOpenSheet] = useState<'guest' | 'setup' | null>(null);
  const [selection, setSelection] = useState<ArrivedGuest | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // Its identity is stable, so that a check-in renders only the row of its guest.
  const handlePressGuest = useLatestCallback((guest: Guest) => {
    const arrival = attendance.getArrival(guest);
    if (arrival) {
      Keyboard.dismiss();
      setSelection({ guest, arrival });
      setOpenSheet('guest');
    } else {
      checkInGuest(guest);
    }
  });

  return (
    <>
      <CheckInBanner guestList={guestList} />
      <GuestRowList
        attendance={attendance}
        summary={
          <HeadCountCard
            attendance={attendance}
            updatedAtMs={updatedAtMs}
            isStored={isStored}
            onChangeSetup={() => setOpenSheet('setup')}
          />
        }
        onPressGuest={handlePressGuest}
        onAddWalkIn={onAddWalkIn}
        // CheckInBanner shows either failure.
        onRefresh={() =>
          Promise.allSettled([
            store.refreshGuestList(),
            checkInStore.syncCheckIns(),
          ])
        }
      />
      {selection && (
        <GuestSheet
          {...selection}
          detailFields={detailFields}
          isOpen={openSheet === 'guest'}
          onUndo={undoArrival}
          onClose={closeSheet}
        />
      )}
      <SetupSheet
        guestList={guestList}
        isOpen={openSheet === 'setup'}
        onClose={closeSheet}
      />
    </>
  );
}
