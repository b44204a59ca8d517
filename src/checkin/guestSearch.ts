import { normalizeSearchText } from '../utils/text';
import type { AttendanceRow } from './attendance';

export type ArrivalFilter = 'all' | 'notArrived' | 'arrived';

/**
 * Returns the rows that contain every word of `query`, with matches in the name first. A search
 * also finds guests who are not expected, because some of them come anyway.
 */
export function searchGuests(
  rows: readonly AttendanceRow[],
  query: string,
): readonly AttendanceRow[] {
  const words = normalizeSearchText(query).split(/[ ,]/).filter(Boolean);
  if (words.length === 0) {
    return rows.filter(row => row.isExpected);
  }
  const matches = words.reduce(
    (remaining, word) =>
      remaining.filter(row => row.guest.searchText.includes(word)),
    rows,
  );
  const isNameMatch = ({ guest }: AttendanceRow): boolean =>
    words.every(word => guest.normalizedName.includes(word));
  const nameMatches: AttendanceRow[] = [];
  const detailMatches: AttendanceRow[] = [];
  matches.forEach(row =>
    (isNameMatch(row) ? nameMatches : detailMatches).push(row),
  );
  return nameMatches.concat(detailMatches);
}

export function filterByArrival(
  rows: readonly AttendanceRow[],
  filter: ArrivalFilter,
): readonly AttendanceRow[] {
  switch (filter) {
    case 'all':
      return rows;
    case 'arrived':
      return rows.filter(row => row.arrivedAtMs !== null);
    case 'notArrived':
      return rows.filter(row => row.arrivedAtMs === null);
  }
}
