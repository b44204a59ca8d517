import { useCallback, useMemo, useState } from 'react';
import type { Attendance, AttendanceRow } from '../checkin/attendance';
import {
  filterByArrival,
  searchGuests,
  type ArrivalFilter,
} from '../checkin/guestSearch';

const NO_IDS: ReadonlySet<string> = new Set();

interface GuestSearch {
  query: string;
  filter: ArrivalFilter;
  visibleRows: readonly AttendanceRow[];
  /** The number of guests that match `query`, whatever `filter` is. */
  matchCount: number;
  changeQuery: (query: string) => void;
  changeFilter: (filter: ArrivalFilter) => void;
  /** Keeps a guest listed after their check-in, until `query` or `filter` changes. */
  pinGuest: (guestId: string) => void;
}

export function useGuestSearch(attendance: Attendance): GuestSearch {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ArrivalFilter>('all');
  const [pinnedIds, setPinnedIds] = useState(NO_IDS);
  const rows = useMemo(() => attendance.listRows(), [attendance]);
  const matches = useMemo(() => searchGuests(rows, query), [rows, query]);
  const visibleRows = useMemo(
    () => filterByArrival(matches, filter, pinnedIds),
    [matches, filter, pinnedIds],
  );
  const pinGuest = useCallback(
    (guestId: string) => setPinnedIds(ids => new Set(ids).add(guestId)),
    [],
  );

  return {
    query,
    filter,
    visibleRows,
    matchCount: matches.length,
    changeQuery(updatedQuery) {
      setQuery(updatedQuery);
      setPinnedIds(NO_IDS);
    },
    changeFilter(updatedFilter) {
      setFilter(updatedFilter);
      setPinnedIds(NO_IDS);
    },
    pinGuest,
  };
}
