import { isToday } from 'date-fns/isToday';
import { formatClockTime, formatDayAndTime } from '../utils/time';
import type { AttendanceRow } from './attendance';

const MAX_SHORT_NAME_LENGTH = 30;

export function getGuestName({ guest, isWalkIn }: AttendanceRow): string {
  return guest.name || (isWalkIn ? 'Walk-in guest' : 'Unnamed guest');
}

/** A respondent can type any length, and a toast must not cover the list. */
export function getShortGuestName(row: AttendanceRow): string {
  const name = getGuestName(row);
  const prefix = Array.from(name).slice(0, MAX_SHORT_NAME_LENGTH).join('');
  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

/** Formats "today, 17:30" or "2 Jan, 17:30", for use inside a sentence. */
export function formatInlineTime(timeMs: number): string {
  return formatDayAndTime(timeMs).replace(/^(Today|Yesterday)/, word =>
    word.toLowerCase(),
  );
}

function formatArrival(arrivedAtMs: number): string {
  const formatTime = isToday(arrivedAtMs) ? formatClockTime : formatInlineTime;
  return `Arrived ${formatTime(arrivedAtMs)}`;
}

/** The line below a guest's name. The details stay after arrival, to tell namesakes apart. */
export function describeGuest(row: AttendanceRow): string {
  const parts = [
    row.arrivedAtMs !== null && formatArrival(row.arrivedAtMs),
    row.isWalkIn && 'Walk-in',
    !row.isWalkIn && !row.isExpected && 'Not expected',
    ...row.guest.details,
  ];
  return parts.filter(Boolean).join(' · ');
}
