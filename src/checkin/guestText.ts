import { isToday } from 'date-fns/isToday';
import { formatClockTime, formatInlineDay } from '../utils/time';
import type { Arrival } from './attendance';
import type { Guest } from './guests';

const MAX_SHORT_NAME_LENGTH = 30;

export function getGuestName({ name, isWalkIn }: Guest): string {
  return name || (isWalkIn ? 'Walk-in guest' : 'Unnamed guest');
}

/** A respondent can type any length, and a toast must not cover the list. */
export function getShortGuestName(guest: Guest): string {
  const name = getGuestName(guest);
  const prefix = Array.from(name).slice(0, MAX_SHORT_NAME_LENGTH).join('');
  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

/** Formats "today, 17:30" or "2 Jan, 17:30", for use inside a sentence. */
export function formatInlineTime(timeMs: number): string {
  return `${formatInlineDay(timeMs)}, ${formatClockTime(timeMs)}`;
}

export function formatArrival({ arrivedAtMs }: Arrival): string {
  const formatTime = isToday(arrivedAtMs) ? formatClockTime : formatInlineTime;
  return `Arrived ${formatTime(arrivedAtMs)}`;
}

/** Returns null for a guest who said that they are coming. */
export function getUnexpectedLabel(guest: Guest): string | null {
  if (guest.isComing) {
    return null;
  }
  return guest.isWalkIn ? 'Walk-in' : 'Not expected';
}

/** The line below a guest's name. The details stay after arrival, because names can be equal. */
export function describeGuest(guest: Guest, arrival?: Arrival): string {
  const parts = [
    arrival && formatArrival(arrival),
    getUnexpectedLabel(guest),
    ...guest.details,
  ];
  return parts.filter(Boolean).join(' · ');
}
