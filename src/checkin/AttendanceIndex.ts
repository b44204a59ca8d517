import {
  buildAttendanceRow,
  hasArrived,
  type Attendance,
  type AttendanceRow,
} from './attendance';
import type { CheckIn } from './checkIn';
import { compareGuests, createUnnamedGuest, type Guest } from './guests';

/** Joins guests with their check-ins, so that a later check-in replaces only one row. */
export class AttendanceIndex {
  /** In name order, which replacing a row keeps. */
  private readonly rowsByGuestId = new Map<string, AttendanceRow>();
  private readonly walkInIdsByResponseId: ReadonlyMap<string, string>;
  private readonly missingResponseIds = new Set<string>();
  private arrivedCount = 0;
  private expectedCount = 0;

  /** `walkInGuests` were entered on this phone, and are listed until their responses are in `guests`. */
  constructor(
    guests: readonly Guest[],
    walkInGuests: readonly Guest[],
    checkIns: readonly CheckIn[],
  ) {
    const walkIns = checkIns.filter(checkIn => checkIn.isWalkIn);
    const walkInIds = new Set(walkIns.map(walkIn => walkIn.guestId));
    this.walkInIdsByResponseId = new Map(
      walkIns
        .filter(walkIn => walkIn.responseId)
        .map(walkIn => [walkIn.responseId, walkIn.guestId]),
    );

    // Of the guests that share an id, the last one is listed.
    const guestsById = new Map(
      [
        ...[...walkInIds].map(createUnnamedGuest),
        ...walkInGuests.filter(guest => walkInIds.has(guest.guestId)),
        ...guests,
      ].map(guest => [this.resolveGuestId(guest.guestId), guest]),
    );
    for (const guest of [...guestsById.values()].sort(compareGuests)) {
      const guestId = this.resolveGuestId(guest.guestId);
      this.putRow(
        buildAttendanceRow(guestId, guest, walkInIds.has(guestId), []),
      );
    }
    this.walkInIdsByResponseId.forEach((walkInId, responseId) => {
      const hasResponse = guestsById.get(walkInId)?.guestId !== walkInId;
      if (!hasResponse) {
        this.missingResponseIds.add(responseId);
      }
    });
    this.applyCheckIns(checkIns);
  }

  /** Adds no row, so a new or newly linked walk-in needs a new index. */
  applyCheckIns(checkIns: readonly CheckIn[]): void {
    for (const checkIn of checkIns) {
      const row = this.rowsByGuestId.get(this.resolveGuestId(checkIn.guestId));
      if (row) {
        this.putRow(applyCheckIn(row, checkIn));
      } else if (!checkIn.isUndone) {
        this.missingResponseIds.add(checkIn.guestId);
      }
    }
  }

  getAttendance(): Attendance {
    return {
      listRows: () => [...this.rowsByGuestId.values()],
      arrivedCount: this.arrivedCount,
      expectedCount: this.expectedCount,
      missingResponseIds: [...this.missingResponseIds],
    };
  }

  /** Another phone may have checked in a walk-in's response before it knew whose it was. */
  private resolveGuestId(id: string): string {
    return this.walkInIdsByResponseId.get(id) ?? id;
  }

  private putRow(row: AttendanceRow): void {
    const previousRow = this.rowsByGuestId.get(row.guestId);
    if (previousRow) {
      this.addToCounts(previousRow, -1);
    }
    this.addToCounts(row, 1);
    this.rowsByGuestId.set(row.guestId, row);
  }

  private addToCounts(row: AttendanceRow, delta: 1 | -1): void {
    this.arrivedCount += hasArrived(row) ? delta : 0;
    this.expectedCount += row.isExpected ? delta : 0;
  }
}

function applyCheckIn(row: AttendanceRow, checkIn: CheckIn): AttendanceRow {
  const others = row.checkIns.filter(
    other => other.checkInId !== checkIn.checkInId,
  );
  const checkIns = checkIn.isUndone ? others : [...others, checkIn];
  return buildAttendanceRow(row.guestId, row.guest, row.isWalkIn, checkIns);
}
