import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** An ISO 8601 string, or milliseconds since the epoch. */
type Timestamp = string | number;

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Formats "Today", "Yesterday", "Monday", "2 Jan" or "18 Dec 2025". */
function formatDay(time: Timestamp, nowMs = Date.now()): string {
  const dayCount = differenceInCalendarDays(nowMs, time);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount > 1 && dayCount < 7) {
    return format(time, 'EEEE');
  }
  const isRecent = dayCount > 0 && dayCount <= MAX_DAYS_WITHOUT_YEAR;
  const isYearImplied = isRecent || isSameYear(time, nowMs);
  return format(time, isYearImplied ? 'd MMM' : 'd MMM yyyy');
}

/** Like `formatDay`, with "today" and "yesterday" in lower case for use inside a sentence. */
export function formatInlineDay(time: Timestamp): string {
  return formatDay(time).replace(/^(Today|Yesterday)$/, word =>
    word.toLowerCase(),
  );
}

export function formatClockTime(time: Timestamp): string {
  return format(time, 'HH:mm');
}

/** Formats "Today, 10:42". */
export function formatDayAndTime(time: Timestamp, nowMs = Date.now()): string {
  return `${formatDay(time, nowMs)}, ${formatClockTime(time)}`;
}

/** Formats "Just now" or "5 min ago" within the last hour, and the day after that. */
export function formatRelativeTime(
  time: Timestamp,
  nowMs = Date.now(),
): string {
  const minuteCount = differenceInMinutes(nowMs, time);
  if (minuteCount < 1) {
    return 'Just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : formatDay(time, nowMs);
}
