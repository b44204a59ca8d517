import { format } from 'date-fns/format';
import type { QuestionOfType } from '../forms/types';

export const MAX_DURATION_HOURS = 72;

const DATE_PATTERN = /^(?:(\d{4})-)?(\d{2})-(\d{2})$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;
const DURATION_PATTERN = /^(\d{2}):[0-5]\d:[0-5]\d$/;
// Unlike midnight, noon exists on the day that daylight saving time starts.
const NOON_HOUR = 12;

/** The two halves of a date answer. Either is empty until it is chosen. */
interface DateAndTime {
  date: string;
  time: string;
}

export function splitDateAndTime(value: string): DateAndTime {
  const parts = value.split(' ');
  return {
    date: parts.find(part => DATE_PATTERN.test(part)) ?? '',
    time: parts.find(part => TIME_PATTERN.test(part)) ?? '',
  };
}

export function joinDateAndTime({ date, time }: DateAndTime): string {
  return `${date} ${time}`.trim();
}

/** True when `value` holds only parts that the question asks for. One half may be missing. */
export function fitsDateQuestion(
  value: string,
  { includeYear, includeTime }: QuestionOfType<'date'>,
): boolean {
  const parts = splitDateAndTime(value);
  const hasYear = DATE_PATTERN.exec(parts.date)?.[1] !== undefined;
  return (
    joinDateAndTime(parts) === value &&
    (parts.date === '' || hasYear === includeYear) &&
    (parts.time === '' || includeTime)
  );
}

export function isTimeAnswer(value: string): boolean {
  return TIME_PATTERN.test(value);
}

export function isDurationAnswer(value: string): boolean {
  const match = DURATION_PATTERN.exec(value);
  return match !== null && Number(match[1]) <= MAX_DURATION_HOURS;
}

/** Turns the typed parts "1:5:" into "01:05:00". */
export function padDuration(value: string): string {
  return value
    .split(':')
    .map(part => part.padStart(2, '0'))
    .join(':');
}

// A picker's Date is read and built in local time only, so no time zone can shift an answer.

export function formatPickedDate(date: Date, includeYear: boolean): string {
  return format(date, includeYear ? 'yyyy-MM-dd' : 'MM-dd');
}

export function formatPickedTime(time: Date): string {
  return format(time, 'HH:mm');
}

/** Returns the day on which a date picker opens: the answered one, or today. */
export function getPickerDate(date: string, now = new Date()): Date {
  const match = DATE_PATTERN.exec(date);
  if (!match) {
    return now;
  }
  const currentYear = now.getFullYear();
  const lastLeapYear = currentYear - (currentYear % 4);
  const [, year = date === '02-29' ? lastLeapYear : currentYear, month, day] =
    match;
  return new Date(Number(year), Number(month) - 1, Number(day), NOON_HOUR);
}

/** Returns the time on which a time picker opens. Its day is 1 January, which skips no hour. */
export function getPickerTime(time: string, now = new Date()): Date {
  const [, hours = now.getHours(), minutes = now.getMinutes()] =
    TIME_PATTERN.exec(time) ?? [];
  return new Date(now.getFullYear(), 0, 1, Number(hours), Number(minutes));
}
