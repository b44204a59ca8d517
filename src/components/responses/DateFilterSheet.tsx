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
  type ResponseFilter,
} from '../../responses/filters';
import { AppText, Button, GroupLabel, ListItem, Sheet } from '../ui';
import { Chip, ChipGroup } from './Chip';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

function getRecentRange(dayCount: number): DayRange {
  const today = new Date();
  return { firstDay: subDays(today, dayCount - 1), lastDay: today };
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
  const appliedLabel = filters.find(
    ({ key }) => key === DATE_FILTER_KEY,
  )?.label;

  function closeWithFilter(filter: ResponseFilter | null): void {
    if (filter) {
      applyFilter(filter);
    } else {
      removeFilter(DATE_FILTER_KEY);
    }
    onClose();
  }

  function applyPreset(label: string, dayCount: number): void {
    const { firstDay, lastDay } = getRecentRange(dayCount);
    closeWithFilter({ ...createDateFilter(firstDay, lastDay), label });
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
          onPress={() =>
            closeWithFilter(createDateFilter(range.firstDay, range.lastDay))
          }
        />
      }
    >
      <AppText variant="caption" color="mutedForeground">
        To filter by an answer, tap its bar in Summary.
      </AppText>
      <ChipGroup label="Period">
        <Chip
          label="All"
          isSelected={appliedLabel === undefined}
          onPress={() => closeWithFilter(null)}
        />
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === appliedLabel}
            onPress={() => applyPreset(label, dayCount)}
          />
        ))}
      </ChipGroup>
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
