import {
  minutesInDay,
  minutesInHour,
  minutesInMonth,
  minutesInYear,
} from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../hooks/useNowMs';
import { useResponseView } from '../../hooks/useResponseView';
import { applyFilters, createDateFilter } from '../../responses/filters';
import { formatNumber } from '../../utils/text';
import { StatisticRow } from '../ui';

const TIME_UNITS = [
  { symbol: 'yr', minuteCount: minutesInYear },
  { symbol: 'mo', minuteCount: minutesInMonth },
  { symbol: 'd', minuteCount: minutesInDay },
  { symbol: 'h', minuteCount: minutesInHour },
  { symbol: 'min', minuteCount: 1 },
];

function formatElapsedTime(elapsedMinutes: number): string {
  const unit = TIME_UNITS.find(
    ({ minuteCount }) => elapsedMinutes >= minuteCount,
  );
  return unit
    ? `${Math.floor(elapsedMinutes / unit.minuteCount)} ${unit.symbol}`
    : '<1 min';
}

export function ActivityTotals(): ReactNode {
  const { responses } = useResponseView();
  const nowMs = useNowMs();
  const todayCount = useMemo(() => {
    const today = new Date(nowMs);
    return applyFilters(responses, [createDateFilter(today, today)]).length;
  }, [responses, nowMs]);
  const latestTime = responses.at(-1)?.submittedAt ?? nowMs;
  return (
    <StatisticRow
      statistics={[
        { label: 'Responses', value: formatNumber(responses.length) },
        { label: 'Today', value: formatNumber(todayCount) },
        {
          label: 'Since latest',
          value: formatElapsedTime(differenceInMinutes(nowMs, latestTime)),
        },
      ]}
    />
  );
}
