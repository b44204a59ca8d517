import { hasArrived, type AttendanceRow } from './attendance';
import { normalizeGuestText } from './guests';

export type ArrivalFilter = 'all' | 'notArrived' | 'arrived';

/**
 * Returns the rows that contain every word of `query`, names that start with them first. A
 * search also finds guests who are not expected, because some of them come anyway.
 */
export function searchGuests(
  rows: readonly AttendanceRow[],
  query: string,
): readonly AttendanceRow[] {
  const words = normalizeGuestText(query)
    .split(/[ ,.-]/)
    .filter(Boolean);
  if (words.length === 0) {
    return rows.filter(row => row.isExpected);
  }
  const matches = words.reduce(
    (remaining, word) =>
      remaining.filter(row => row.guest.searchText.includes(word)),
    rows,
  );
  const isPrefixMatch = ({ guest }: AttendanceRow): boolean =>
    words.every(word => hasWordWithPrefix(guest.normalizedName, word));
  const prefixMatches: AttendanceRow[] = [];
  const otherMatches: AttendanceRow[] = [];
  matches.forEach(row =>
    (isPrefixMatch(row) ? prefixMatches : otherMatches).push(row),
  );
  return prefixMatches.concat(otherMatches);
}

function hasWordWithPrefix(text: string, prefix: string): boolean {
  return text.startsWith(prefix) || text.includes(` ${prefix}`);
}

/** The guests in `pinnedIds` stay under `notArrived` after they arrive. */
export function filterByArrival(
  rows: readonly AttendanceRow[],
  filter: ArrivalFilter,
  pinnedIds: ReadonlySet<string>,
): readonly AttendanceRow[] {
  switch (filter) {
    case 'all':
      return rows;
    case 'arrived':
      return rows.filter(hasArrived);
    case 'notArrived':
      return rows.filter(row => !hasArrived(row) || pinnedIds.has(row.guestId));
  }
}
