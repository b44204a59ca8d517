import type { Attendance } from './attendance';
import { normalizeGuestText, type Guest } from './guests';

/**
 * Returns the guests that contain every word of `query`, names that start with them first. A
 * search also finds guests who are not expected, because some of them come anyway.
 */
export function searchGuests(
  { guests, expectedGuests }: Attendance,
  query: string,
): readonly Guest[] {
  const words = normalizeGuestText(query)
    .split(/[ ,.-]/)
    .filter(Boolean);
  if (words.length === 0) {
    return expectedGuests;
  }
  const matches = words.reduce(
    (remaining, word) =>
      remaining.filter(guest => guest.searchText.includes(word)),
    guests,
  );
  const isPrefixMatch = (guest: Guest): boolean =>
    words.every(word => hasWordWithPrefix(guest.normalizedName, word));
  const prefixMatches: Guest[] = [];
  const otherMatches: Guest[] = [];
  matches.forEach(guest =>
    (isPrefixMatch(guest) ? prefixMatches : otherMatches).push(guest),
  );
  return prefixMatches.concat(otherMatches);
}

function hasWordWithPrefix(text: string, prefix: string): boolean {
  return text.startsWith(prefix) || text.includes(` ${prefix}`);
}
