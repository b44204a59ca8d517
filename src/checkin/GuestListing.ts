import { EMPTY_ATTENDANCE, type Attendance } from './attendance';
import type { Guest } from './guests';
import { searchGuests } from './guestSearch';

export type ArrivalFilter = 'all' | 'notArrived' | 'arrived';

export interface ListedGuests {
  visibleGuests: readonly Guest[];
  /** The number of guests that match the query, whatever the filter is. */
  matchCount: number;
}

/**
 * The guests on screen for one query and filter. A guest stays under `notArrived` after a check-in
 * on any phone, because a row that moves during a tap would check in the wrong guest.
 */
export class GuestListing {
  private listedAttendance = EMPTY_ATTENDANCE;
  private result: ListedGuests = { visibleGuests: [], matchCount: 0 };

  constructor(
    private readonly query: string,
    private readonly filter: ArrivalFilter,
  ) {}

  listGuests(attendance: Attendance): ListedGuests {
    if (this.isOutdated(attendance)) {
      const matches = searchGuests(attendance, this.query);
      this.result = {
        visibleGuests: this.filterByArrival(matches, attendance),
        matchCount: matches.length,
      };
      this.listedAttendance = attendance;
    }
    return this.result;
  }

  private isOutdated(attendance: Attendance): boolean {
    const { expectedGuests, undoCount, arrivedCount } = this.listedAttendance;
    return (
      attendance.expectedGuests !== expectedGuests ||
      attendance.undoCount !== undoCount ||
      (this.filter === 'arrived' && attendance.arrivedCount !== arrivedCount)
    );
  }

  private filterByArrival(
    guests: readonly Guest[],
    { getArrival }: Attendance,
  ): readonly Guest[] {
    switch (this.filter) {
      case 'all':
        return guests;
      case 'arrived':
        return guests.filter(getArrival);
      case 'notArrived': {
        const { visibleGuests } = this.result;
        const visibleIds = new Set(visibleGuests.map(guest => guest.guestId));
        return guests.filter(
          guest => !getArrival(guest) || visibleIds.has(guest.guestId),
        );
      }
    }
  }
}
