import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { EMPTY_ATTENDANCE, type Attendance } from '../checkin/attendance';
import { AttendanceIndex } from '../checkin/AttendanceIndex';
import { buildGuests } from '../checkin/guests';
import type { GuestList } from './useGuestList';

/** Joins the guests with their check-ins. It is empty until the list is loaded and set up. */
export function useAttendance({
  setup,
  snapshot,
  walkIns,
  fields,
  checkInStore,
  startRefresh,
}: GuestList): Attendance {
  const [attendance, setAttendance] = useState(EMPTY_ATTENDANCE);
  const responses = snapshot?.responses;
  const guests = useMemo(
    () => (setup && responses ? buildGuests(responses, setup, fields) : null),
    [responses, setup, fields],
  );
  const walkInGuests = useMemo(
    () => (setup ? buildGuests(walkIns, setup, fields) : []),
    [walkIns, setup, fields],
  );

  // A layout effect runs before the frame is drawn, so the empty list never shows.
  useLayoutEffect(() => {
    if (!guests) {
      return undefined;
    }
    const buildIndex = (): AttendanceIndex =>
      new AttendanceIndex(guests, walkInGuests, checkInStore.listCheckIns());
    let index = buildIndex();
    setAttendance(index.getAttendance());
    return checkInStore.onCheckInsChanged(checkIns => {
      if (checkIns.some(checkIn => checkIn.isWalkIn)) {
        index = buildIndex();
      } else {
        index.applyCheckIns(checkIns);
      }
      setAttendance(index.getAttendance());
    });
  }, [guests, walkInGuests, checkInStore]);

  // A deleted response stays missing, so only a change of these ids causes another refresh.
  const missingIds = attendance.missingResponseIds.join();
  useEffect(() => {
    if (missingIds) {
      startRefresh();
    }
  }, [missingIds, startRefresh]);

  return attendance;
}
