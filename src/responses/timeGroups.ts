import { joinDateParts, splitDateAnswer } from './answerText';
import { MAX_COLLAPSED_BAR_COUNT } from './bars';

/** Returns the label of the group that `value` belongs to, or null if it has another format. */
type GetGroupLabel = (value: string) => string | null;

const TIME_ANSWER_PATTERN = /^(\d+):\d\d(?::\d\d)?$/;

function getDayLabel(value: string): string | null {
  const parts = splitDateAnswer(value);
  return parts && joinDateParts(parts.day, parts.month, parts.year);
}

function getMonthLabel(value: string): string | null {
  const parts = splitDateAnswer(value);
  return parts && joinDateParts(parts.month, parts.year);
}

function getYearLabel(value: string): string | null {
  const parts = splitDateAnswer(value);
  return parts && (parts.year ?? parts.month);
}

function getTimeLabel(value: string): string | null {
  return TIME_ANSWER_PATTERN.test(value) ? value : null;
}

function getHourLabel(value: string): string | null {
  const hour = TIME_ANSWER_PATTERN.exec(value)?.[1];
  return hour === undefined ? null : `${hour}:00–${hour}:59`;
}

const GROUPINGS = {
  date: { fine: [getDayLabel, getMonthLabel], coarsest: getYearLabel },
  time: { fine: [getTimeLabel], coarsest: getHourLabel },
};

/** Returns the finest grouping of `values` that fits on a chart. */
export function chooseGrouping(
  type: 'date' | 'time',
  values: readonly string[],
): GetGroupLabel {
  const { fine, coarsest } = GROUPINGS[type];
  const fitsOnChart = (getLabel: GetGroupLabel): boolean =>
    new Set(values.map(getLabel)).size <= MAX_COLLAPSED_BAR_COUNT;
  return fine.find(fitsOnChart) ?? coarsest;
}
