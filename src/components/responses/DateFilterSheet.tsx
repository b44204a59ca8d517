import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import type { ResponseFilters } from '../../hooks/useResponseFilters';
import { usePlatform } from '../../hooks/useServices';
import {
  createDateFilter,
  DATE_FILTER_KEY,
  formatFilterDay,
} from '../../responses/filters';
import {
  AppText,
  Button,
  GroupLabel,
  ListItem,
  SegmentedControl,
  Sheet,
} from '../ui';

const PERIODS = [
  { value: 'all', label: 'All' },
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
] as const;

/** A number is a count of days that ends today. */
type Period = (typeof PERIODS)[number]['value'] | 'custom';

interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

function getRecentRange(dayCount: number): DayRange {
  const today = new Date();
  return { firstDay: subDays(today, dayCount - 1), lastDay: today };
}

function formatPeriod(dayCount: number): string {
  return dayCount === 1 ? 'Today' : `Last ${dayCount} days`;
}

interface Props {
  isOpen: boolean;
  responseFilters: ResponseFilters;
  onClose: () => void;
}

export function DateFilterSheet({
  isOpen,
  responseFilters: { filters, applyFilter, removeFilter },
  onClose,
}: Props): ReactNode {
  const { DateTimePicker } = usePlatform().components;
  const [range, setRange] = useState(() => getRecentRange(7));
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);
  const [period, setPeriod] = useState<Period>('all');
  const hasDateFilter = filters.some(({ key }) => key === DATE_FILTER_KEY);

  function applyPeriod(selectedPeriod: Period): void {
    if (selectedPeriod === 'all') {
      removeFilter(DATE_FILTER_KEY);
    } else if (selectedPeriod === 'custom') {
      applyFilter(createDateFilter(range.firstDay, range.lastDay));
    } else {
      const { firstDay, lastDay } = getRecentRange(selectedPeriod);
      const label = formatPeriod(selectedPeriod);
      applyFilter({ ...createDateFilter(firstDay, lastDay), label });
    }
    setPeriod(selectedPeriod);
    onClose();
  }

  /** Moves the other bound too when the range would end before it starts. */
  function confirmBound(day: Date): void {
    setRange(
      editedBound === 'firstDay'
        ? { firstDay: day, lastDay: max([day, range.lastDay]) }
        : { firstDay: min([day, range.firstDay]), lastDay: day },
    );
    setEditedBound(null);
  }

  function renderBound(title: string, bound: keyof DayRange): ReactNode {
    return (
      <ListItem
        layout="flush"
        icon={Calendar}
        title={title}
        detail={formatFilterDay(range[bound])}
        onPress={() => setEditedBound(bound)}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Filter by date"
      onClose={onClose}
      footer={
        <Button
          label="Show these dates"
          onPress={() => applyPeriod('custom')}
        />
      }
    >
      <AppText variant="caption" color="mutedForeground">
        To filter by an answer, tap its bar in Summary.
      </AppText>
      <SegmentedControl<Period>
        radioGroupLabel="Period"
        segments={PERIODS}
        value={hasDateFilter ? period : 'all'}
        onChange={applyPeriod}
      />
      <GroupLabel>Or choose dates</GroupLabel>
      {renderBound('From', 'firstDay')}
      {renderBound('To', 'lastDay')}
      <DateTimePicker
        isOpen={editedBound !== null}
        mode="date"
        value={range[editedBound ?? 'firstDay']}
        onConfirm={confirmBound}
        onCancel={() => setEditedBound(null)}
      />
    </Sheet>
  );
}
