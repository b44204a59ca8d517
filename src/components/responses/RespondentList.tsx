import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { RespondentOrder } from '../../responses/respondents';
import type { FormResponse } from '../../responses/types';
import { ScrollColumn, ScrollingStatusView, Skeleton } from '../ui';
import { RespondentListHeader } from './RespondentListHeader';
import { RespondentRow } from './RespondentRow';
import { TabList } from './TabList';

interface Props {
  respondents: readonly FormResponse[];
  /** More matches may follow `respondents`. */
  isSearching: boolean;
  query: string;
  initialIndex: number;
  order: RespondentOrder;
  onChangeOrder: (order: RespondentOrder) => void;
  onSelect: (response: FormResponse) => void;
}

export function RespondentList({
  respondents,
  isSearching,
  query,
  initialIndex,
  order,
  onChangeOrder,
  onSelect,
}: Props): ReactNode {
  if (respondents.length === 0 && isSearching) {
    return (
      <ScrollColumn>
        <Skeleton />
      </ScrollColumn>
    );
  }
  if (respondents.length === 0) {
    return (
      <ScrollingStatusView
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="Try another name, email or answer."
      />
    );
  }
  return (
    <TabList
      scrollResetKey={query}
      initialIndex={initialIndex}
      layout="group"
      rows={respondents}
      renderRow={response => (
        <RespondentRow response={response} onPress={() => onSelect(response)} />
      )}
      keyExtractor={response => response.responseId}
      header={
        <RespondentListHeader
          respondentCount={respondents.length}
          order={order}
          onChangeOrder={onChangeOrder}
        />
      }
    />
  );
}
