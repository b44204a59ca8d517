import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useResponseView } from '../../hooks/useResponseView';
import type { RespondentOrder } from '../../responses/respondents';
import type { FormResponse } from '../../responses/types';
import { ScrollColumn, Skeleton, StatusView } from '../ui';
import { Chip, ChipGroup } from './Chip';
import { RespondentRow } from './RespondentRow';
import { TabList } from './TabList';

const TIME_ORDERS = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
] as const;
const QUIZ_ORDERS = [
  ...TIME_ORDERS,
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
] as const;

interface Props {
  respondents: readonly FormResponse[];
  /** More matches may follow `respondents`. */
  isSearching: boolean;
  query: string;
  order: RespondentOrder;
  onChangeOrder: (order: RespondentOrder) => void;
  onSelect: (response: FormResponse) => void;
}

export function RespondentList({
  respondents,
  isSearching,
  query,
  order,
  onChangeOrder,
  onSelect,
}: Props): ReactNode {
  const { form } = useResponseView();
  if (respondents.length === 0 && isSearching) {
    return (
      <ScrollColumn>
        <Skeleton />
      </ScrollColumn>
    );
  }
  if (respondents.length === 0) {
    return (
      <ScrollColumn>
        <StatusView
          icon={SearchX}
          tone="neutral"
          title="No matches"
          message="Try another name, email or answer."
        />
      </ScrollColumn>
    );
  }
  return (
    <TabList
      scrollResetKey={query}
      layout="group"
      rows={respondents}
      renderRow={response => (
        <RespondentRow response={response} onPress={() => onSelect(response)} />
      )}
      keyExtractor={response => response.responseId}
      header={
        <ChipGroup label="Sort by">
          {(form.isQuiz ? QUIZ_ORDERS : TIME_ORDERS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === order}
              onPress={() => onChangeOrder(value)}
            />
          ))}
        </ChipGroup>
      }
    />
  );
}
