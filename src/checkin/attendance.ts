import type { CheckIn } from './checkIn';
import type { Guest } from './guests';

export interface AttendanceRow {
  /** The id to check in. A walk-in keeps it after their response arrives. */
  guestId: string;
  guest: Guest;
  isWalkIn: boolean;
  /** The check-ins in force, from every phone. */
  checkIns: readonly CheckIn[];
  /** The time of the earliest of `checkIns`. */
  arrivedAtMs: number | null;
  /** Counts towards the total: the guest said that they are coming, or came anyway. */
  isExpected: boolean;
}

export interface Attendance {
  /** Returns the current rows, sorted by name. */
  listRows: () => readonly AttendanceRow[];
  arrivedCount: number;
  expectedCount: number;
  /** Responses that check-ins refer to and the guest list lacks: newer than it, or deleted. */
  missingResponseIds: readonly string[];
}

export const EMPTY_ATTENDANCE: Attendance = {
  listRows: () => [],
  arrivedCount: 0,
  expectedCount: 0,
  missingResponseIds: [],
};

export function hasArrived(row: AttendanceRow): boolean {
  return row.arrivedAtMs !== null;
}

export function buildAttendanceRow(
  guestId: string,
  guest: Guest,
  isWalkIn: boolean,
  checkIns: readonly CheckIn[],
): AttendanceRow {
  const isCheckedIn = checkIns.length > 0;
  return {
    guestId,
    guest,
    isWalkIn,
    checkIns,
    arrivedAtMs: isCheckedIn
      ? Math.min(...checkIns.map(checkIn => checkIn.checkedInAtMs))
      : null,
    isExpected: isCheckedIn || (guest.isComing && !isWalkIn),
  };
}
