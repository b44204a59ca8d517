import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import type { FormResponse } from './types';

export const DATE_FILTER_KEY = 'date';

export interface ResponseFilter {
  /** Identifies the filter: at most one with each key is applied. */
  key: string;
  label: string;
  matchesResponse: (response: FormResponse) => boolean;
}

/** Returns the responses that match every filter. */
export function applyFilters(
  responses: readonly FormResponse[],
  filters: readonly ResponseFilter[],
): readonly FormResponse[] {
  return filters.reduce(
    (matching, filter) => matching.filter(filter.matchesResponse),
    responses,
  );
}

export function formatFilterDay(day: Date): string {
  return format(day, 'd MMM yyyy');
}

/** Matches the local calendar days from `firstDay` to `lastDay`, both included. */
export function createDateFilter(
  firstDay: Date,
  lastDay: Date,
): ResponseFilter {
  const start = formatSortableTime(startOfDay(firstDay));
  const end = formatSortableTime(startOfDay(addDays(lastDay, 1)));
  return {
    key: DATE_FILTER_KEY,
    label: [...new Set([firstDay, lastDay].map(formatFilterDay))].join(' – '),
    matchesResponse: ({ submittedAt }) =>
      submittedAt >= start && submittedAt < end,
  };
}

/** Formats `time` with the six decimals of `submittedAt`, so that the two compare as strings. */
function formatSortableTime(time: Date): string {
  return time.toISOString().replace('Z', '000Z');
}
