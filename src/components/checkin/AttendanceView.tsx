import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  hasArrived,
  type Attendance,
  type AttendanceRow,
} from '../../checkin/attendance';
import { useCheckInActions } from '../../hooks/useCheckInActions';
import type { GuestList } from '../../hooks/useGuestList';
import { CheckInBanner } from './CheckInBanner';
import { GuestRowList } from './GuestRowList';
import { GuestSheet } from './GuestSheet';
import { HeadCountCard } from './HeadCountCard';
import { SetupSheet } from './SetupViews';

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
  const { store, checkInStore, isStored } = guestList;
  const { checkInGuest, undoCheckIn } = useCheckInActions(checkInStore);
  const [openSheet, setOpenSheet] = useState<'guest' | 'setup' | null>(null);
  const [selectedRow, setSelectedRow] = useState<AttendanceRow | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const handlePressGuest = useCallback(
    (row: AttendanceRow) => {
      if (hasArrived(row)) {
        Keyboard.dismiss();
        setSelectedRow(row);
        setOpenSheet('guest');
      } else {
        checkInGuest(row);
      }
    },
    [checkInGuest],
  );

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
        onRefresh={() =>
          Promise.all([store.refreshGuestList(), checkInStore.syncCheckIns()])
        }
      />
      {selectedRow && (
        <GuestSheet
          row={selectedRow}
          isOpen={openSheet === 'guest'}
          onUndo={undoCheckIn}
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
