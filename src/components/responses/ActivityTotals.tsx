import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../hooks/useNowMs';
import { useResponseView } from '../../hooks/useResponseView';
import { applyFilters, createDateFilter } from '../../responses/filters';
import { formatCount, formatNumber } from '../../utils/text';
import { StatisticRow } from '../ui';

function formatElapsedTime(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) {
    return minuteCount < 1 ? '<1 min' : `${minuteCount} min`;
  }
  return hourCount < 24
    ? `${hourCount} h`
    : formatCount(Math.floor(hourCount / 24), 'day');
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
