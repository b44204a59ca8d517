import { format } from 'date-fns/format';
import type { AnswerField } from './answerFields';

const DATE_ANSWER_PATTERN =
  /^(?:(\d{4})-)?(0[1-9]|1[0-2])-(\d\d)(?: (\d\d:\d\d))?$/;
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  format(new Date(2000, monthIndex, 15), 'MMM'),
);

/** Display text. A date answer has no time zone and may have no year, so it is never a Date. */
interface DateAnswerParts {
  day: string;
  month: string;
  year?: string;
  time?: string;
}

/** Returns null for a value that was given before the question became a date. */
export function splitDateAnswer(value: string): DateAnswerParts | null {
  const match = DATE_ANSWER_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, year, month, day, time] = match;
  return {
    day: String(Number(day)),
    month: MONTH_NAMES[Number(month) - 1] ?? '',
    year,
    time,
  };
}

export function joinDateParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function formatAnswer(
  field: AnswerField,
  values: readonly string[],
): string {
  const isDate = field.question?.type === 'date';
  return (isDate ? values.map(formatDateAnswer) : values).join(', ');
}

export function formatDateAnswer(value: string): string {
  const parts = splitDateAnswer(value);
  if (!parts) {
    return value;
  }
  const date = joinDateParts(parts.day, parts.month, parts.year);
  return parts.time ? `${date}, ${parts.time}` : date;
}
