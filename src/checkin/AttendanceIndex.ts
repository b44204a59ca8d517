import type { Arrival, Attendance } from './attendance';
import type { CheckIn } from './checkIn';
import { compareGuests, createUnnamedGuest, type Guest } from './guests';

/** Joins guests with their check-ins, so that a later check-in replaces only one arrival. */
export class AttendanceIndex {
  private readonly guestsById: Map<string, Guest>;
  private readonly guests: readonly Guest[];
  private readonly walkInIdsByResponseId = new Map<string, string>();
  private readonly arrivalsByGuest = new Map<Guest, Arrival>();
  private readonly missingResponseIds = new Set<string>();
  /** Null when it has to be listed again. */
  private expectedGuests: readonly Guest[] | null = null;
  private undoCount = 0;

  /** `walkInGuests` were entered on this phone, and are listed until their responses are in `guests`. */
  constructor(
    guests: readonly Guest[],
    walkInGuests: readonly Guest[],
    checkIns: readonly CheckIn[],
  ) {
    this.guestsById = indexById(guests);
    const localGuestsById = indexById(walkInGuests);
    for (const checkIn of checkIns.filter(({ isWalkIn }) => isWalkIn)) {
      this.addWalkIn(checkIn, localGuestsById.get(checkIn.guestId));
    }
    this.guests = [...this.guestsById.values()].sort(compareGuests);
    this.applyCheckIns(checkIns);
  }

  /** Adds no guest, so a new or newly linked walk-in needs a new index. */
  applyCheckIns(checkIns: readonly CheckIn[]): void {
    for (const checkIn of checkIns) {
      const guest = this.findGuest(checkIn.guestId);
      if (guest) {
        this.updateArrival(guest, checkIn);
      } else if (!checkIn.isUndone) {
        this.missingResponseIds.add(checkIn.guestId);
      }
    }
  }

  getAttendance(): Attendance {
    const { guests, arrivalsByGuest } = this;
    this.expectedGuests ??= guests.filter(
      guest => guest.isComing || arrivalsByGuest.has(guest),
    );
    return {
      guests,
      expectedGuests: this.expectedGuests,
      getArrival: guest => arrivalsByGuest.get(guest),
      arrivedCount: arrivalsByGuest.size,
      undoCount: this.undoCount,
      missingResponseIds: [...this.missingResponseIds],
    };
  }

  /** A walk-in keeps `guestId` after their response arrives, and replaces that response's guest. */
  private addWalkIn(
    { guestId, responseId }: CheckIn,
    localGuest = createUnnamedGuest(guestId),
  ): void {
    const responseGuest = this.guestsById.get(responseId);
    if (responseId) {
      this.walkInIdsByResponseId.set(responseId, guestId);
      this.guestsById.delete(responseId);
      if (!responseGuest) {
        this.missingResponseIds.add(responseId);
      }
    }
    this.guestsById.set(guestId, {
      ...(responseGuest ?? this.guestsById.get(guestId) ?? localGuest),
      guestId,
      isWalkIn: true,
      isComing: false,
    });
  }

  /** Another phone may have checked in a walk-in's response before it knew whose it was. */
  private findGuest(id: string): Guest | undefined {
    return this.guestsById.get(this.walkInIdsByResponseId.get(id) ?? id);
  }

  private updateArrival(guest: Guest, change: CheckIn): void {
    const checkIns = (this.arrivalsByGuest.get(guest)?.checkIns ?? [])
      .filter(checkIn => checkIn.checkInId !== change.checkInId)
      .concat(change.isUndone ? [] : [change]);
    if (checkIns.length === 0) {
      this.arrivalsByGuest.delete(guest);
      this.undoCount += 1;
    } else {
      const timesMs = checkIns.map(checkIn => checkIn.checkedInAtMs);
      const arrivedAtMs = Math.min(...timesMs);
      this.arrivalsByGuest.set(guest, { checkIns, arrivedAtMs });
    }
    if (!guest.isComing) {
      this.expectedGuests = null;
    }
  }
}

function indexById(guests: readonly Guest[]): Map<string, Guest> {
  return new Map(guests.map(guest => [guest.guestId, guest]));
}
