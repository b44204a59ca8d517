import { formatPercentage, type Bar } from '../../responses/bars';
import type { CorrectnessCounts } from '../../responses/grades';
import { formatCount, formatNumber } from '../../utils/text';
import { formatClockTime, formatInlineDay } from '../../utils/time';

/** The text equivalent of a bar: "Tea: 51 responses, 24%, correct answer". */
export function describeBar(bar: Bar, totalCount: number): string {
  const details = [
    formatCount(bar.count, 'response'),
    formatPercentage(bar.count, totalCount),
    bar.isCorrect && 'correct answer',
  ];
  return `${formatBarLabel(bar)}: ${details.filter(Boolean).join(', ')}`;
}

export function formatBarLabel({ label, isRemoved }: Bar): string {
  return isRemoved ? `${label} (removed)` : label;
}

export function formatAverage(value: number | null): string {
  return value === null ? '–' : formatNumber(Math.round(value * 10) / 10);
}

export function formatCorrectCount({
  correctCount,
  gradedCount,
}: CorrectnessCounts): string {
  return `${formatNumber(correctCount)} of ${formatNumber(gradedCount)} correct`;
}

/** Formats "today at 10:42" or "2 Jan at 10:42", for use inside a sentence. */
export function formatUpdateTime(timeMs: number): string {
  return `${formatInlineDay(timeMs)} at ${formatClockTime(timeMs)}`;
}
