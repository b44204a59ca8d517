import { useEffect, useMemo } from 'react';
import { buildAttendance, type Attendance } from '../checkin/attendance';
import { buildGuests } from '../checkin/guests';
import type { GuestList } from './useGuestList';
import { useStoreSelector } from './useStore';

/** Joins the guests with their check-ins. It is empty until the list is loaded and set up. */
export function useAttendance({
  setup,
  snapshot,
  walkIns,
  fields,
  checkInStore,
  startRefresh,
}: GuestList): Attendance {
  const checkIns = useStoreSelector(checkInStore, state => state.checkIns);
  const responses = snapshot?.responses;
  const guests = useMemo(
    () => (setup && responses ? buildGuests(responses, setup, fields) : null),
    [responses, setup, fields],
  );
  const walkInGuests = useMemo(
    () => (setup ? buildGuests(walkIns, setup, fields) : []),
    [walkIns, setup, fields],
  );
  const attendance = useMemo(
    () => buildAttendance(guests ?? [], walkInGuests, checkIns),
    [guests, walkInGuests, checkIns],
  );

  // A deleted response stays missing, so only a change of these ids causes another refresh.
  const missingIds = guests && attendance.missingResponseIds.join();
  useEffect(() => {
    if (missingIds) {
      startRefresh();
    }
  }, [missingIds, startRefresh]);

  return attendance;
}
