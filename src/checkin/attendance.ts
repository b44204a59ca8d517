import type { CheckIn, CheckInsById } from './checkIn';
import { compareGuests, createUnnamedGuest, type Guest } from './guests';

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
  /** Sorted by name. */
  rows: readonly AttendanceRow[];
  arrivedCount: number;
  expectedCount: number;
  /** Responses that check-ins refer to and the guest list lacks: newer than it, or deleted. */
  missingResponseIds: string[];
}

const NO_CHECK_INS: readonly CheckIn[] = [];

/** `walkInGuests` were entered on this phone, and stand in until their responses are in `guests`. */
export function buildAttendance(
  guests: readonly Guest[],
  walkInGuests: readonly Guest[],
  checkInsById: CheckInsById,
): Attendance {
  const checkIns = [...checkInsById.values()];
  const walkIns = checkIns.filter(checkIn => checkIn.isWalkIn);
  const walkInIds = new Set(walkIns.map(walkIn => walkIn.guestId));
  const walkInIdsByResponseId = new Map(
    walkIns
      .filter(walkIn => walkIn.responseId)
      .map(walkIn => [walkIn.responseId, walkIn.guestId]),
  );
  // Another phone may have checked in a walk-in's response before it knew whose it was.
  const resolveGuestId = (id: string): string =>
    walkInIdsByResponseId.get(id) ?? id;
  const checkInsByGuestId = groupActiveCheckIns(checkIns, resolveGuestId);

  const rows: AttendanceRow[] = [];
  // Holds only the guests that a check-in refers to, because this function runs on every tap.
  const listedIds = new Set<string>();
  function addRow(guest: Guest): void {
    const guestId = resolveGuestId(guest.guestId);
    const row = buildRow(
      guestId,
      guest,
      walkInIds.has(guestId),
      checkInsByGuestId.get(guestId),
    );
    // A walk-in that the owner chose to send again can have two responses.
    if (!(row.isWalkIn && listedIds.has(guestId))) {
      rows.push(row);
    }
    if (row.isWalkIn || row.arrivedAtMs !== null) {
      listedIds.add(guestId);
    }
  }

  guests.forEach(addRow);
  const missingResponseIds = [
    ...walkInIdsByResponseId.keys(),
    ...checkInsByGuestId.keys(),
  ].filter(id => !walkInIds.has(id) && !listedIds.has(resolveGuestId(id)));

  const unlistedWalkIns = listUnlistedWalkIns(
    [...walkInIds].filter(guestId => !listedIds.has(guestId)),
    walkInGuests,
    checkInsByGuestId,
  );
  unlistedWalkIns.forEach(addRow);
  if (unlistedWalkIns.length > 0) {
    rows.sort((left, right) => compareGuests(left.guest, right.guest));
  }
  return {
    rows,
    arrivedCount: rows.filter(row => row.arrivedAtMs !== null).length,
    expectedCount: rows.filter(row => row.isExpected).length,
    missingResponseIds,
  };
}

function groupActiveCheckIns(
  checkIns: readonly CheckIn[],
  resolveGuestId: (id: string) => string,
): Map<string, CheckIn[]> {
  const groups = new Map<string, CheckIn[]>();
  for (const checkIn of checkIns) {
    if (!checkIn.isUndone) {
      const guestId = resolveGuestId(checkIn.guestId);
      const group = groups.get(guestId) ?? [];
      group.push(checkIn);
      groups.set(guestId, group);
    }
  }
  return groups;
}

/** Another phone's walk-in has no name to look for, so it is listed only while it is checked in. */
function listUnlistedWalkIns(
  guestIds: readonly string[],
  walkInGuests: readonly Guest[],
  checkInsByGuestId: ReadonlyMap<string, CheckIn[]>,
): Guest[] {
  const guestsById = new Map(walkInGuests.map(guest => [guest.guestId, guest]));
  return guestIds
    .filter(id => guestsById.has(id) || checkInsByGuestId.has(id))
    .map(id => guestsById.get(id) ?? createUnnamedGuest(id));
}

function buildRow(
  guestId: string,
  guest: Guest,
  isWalkIn: boolean,
  checkIns = NO_CHECK_INS,
): AttendanceRow {
  const hasArrived = checkIns.length > 0;
  return {
    guestId,
    guest,
    isWalkIn,
    checkIns,
    arrivedAtMs: hasArrived
      ? Math.min(...checkIns.map(checkIn => checkIn.checkedInAtMs))
      : null,
    isExpected: hasArrived || (guest.isComing && !isWalkIn),
  };
}
