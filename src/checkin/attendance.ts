import type { CheckIn } from './checkIn';
import type { Guest } from './guests';

export interface Arrival {
  /** The guest's check-ins that are not undone, from every phone. There is at least one. */
  checkIns: readonly CheckIn[];
  /** The time of the earliest of `checkIns`. */
  arrivedAtMs: number;
}

/** Arrivals are looked up by guest, so that a check-in copies neither list. */
export interface Attendance {
  /** Everyone who responded or walked in, sorted by name. */
  guests: readonly Guest[];
  /** The `guests` in the head count's total: they said that they are coming, or came anyway. */
  expectedGuests: readonly Guest[];
  /** Returns the same object until a check-in of `guest` changes. */
  getArrival: (guest: Guest) => Arrival | undefined;
  arrivedCount: number;
  /** Grows whenever a guest loses their arrival. */
  undoCount: number;
  /** Responses that check-ins refer to and the guest list lacks: newer than it, or deleted. */
  missingResponseIds: readonly string[];
}

export const EMPTY_ATTENDANCE: Attendance = {
  guests: [],
  expectedGuests: [],
  getArrival: () => undefined,
  arrivedCount: 0,
  undoCount: 0,
  missingResponseIds: [],
};
