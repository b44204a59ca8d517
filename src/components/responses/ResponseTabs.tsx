import FunnelX from 'lucide-react-native/icons/funnel-x';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTotalPoints } from '../../forms/points';
import type { Form } from '../../forms/types';
import type { ResponseFilters } from '../../hooks/useResponseFilters';
import {
  ResponseViewContext,
  type ResponseView,
} from '../../hooks/useResponseView';
import { listAnswerFields } from '../../responses/answerFields';
import { applyFilters } from '../../responses/filters';
import { RespondentIndex } from '../../responses/RespondentIndex';
import {
  getRespondentName,
  listNameFields,
  type RespondentOrder,
} from '../../responses/respondents';
import { createSummaryGetter } from '../../responses/summaries';
import type { FormResponse } from '../../responses/types';
import { contentColumn, spacing } from '../../theme';
import { Button, SegmentedControl, ScrollingStatusView } from '../ui';
import { FilterChips } from './FilterChips';
import { IndividualTab } from './IndividualTab';
import { QuestionTab } from './QuestionTab';
import { SummaryTab } from './SummaryTab';

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'question', label: 'Question' },
  { value: 'individual', label: 'Individual' },
] as const;

type Tab = (typeof TABS)[number]['value'];

interface Props {
  form: Form;
  allResponses: readonly FormResponse[];
  responseFilters: ResponseFilters;
  refreshResponses: () => Promise<unknown>;
}

function UnmemoizedResponseTabs({
  form,
  allResponses,
  responseFilters,
  refreshResponses,
}: Props): ReactNode {
  const { filters, removeFilter, clearFilters } = responseFilters;
  const [tab, setTab] = useState<Tab>('summary');
  const [questionId, setQuestionId] = useState<string | null>(null);
  const [responseId, setResponseId] = useState<string | null>(null);
  const [order, setOrder] = useState<RespondentOrder>('newest');
  const [respondentIndex] = useState(() => new RespondentIndex());

  const fields = useMemo(
    () => listAnswerFields(form.items, allResponses),
    [form.items, allResponses],
  );
  const view = useMemo((): ResponseView => {
    const nameFields = listNameFields(fields);
    const responses = applyFilters(allResponses, responseFilters.filters);
    return {
      form,
      fields,
      totalPoints: getTotalPoints(form.items),
      responses,
      getName: response =>
        getRespondentName(response, nameFields, allResponses),
      getSummary: createSummaryGetter(responses),
      isFilterApplied: responseFilters.isFilterApplied,
      toggleFilter: responseFilters.toggleFilter,
      openQuestion: field => {
        setQuestionId(field.questionId);
        setTab('question');
      },
      openRespondent: response => {
        setResponseId(response.responseId);
        setTab('individual');
      },
      refreshResponses,
    };
  }, [form, fields, allResponses, responseFilters, refreshResponses]);

  function renderTab(): ReactNode {
    switch (tab) {
      case 'summary':
        return <SummaryTab />;
      case 'question':
        return <QuestionTab questionId={questionId} />;
      case 'individual':
        return (
          <IndividualTab
            responseId={responseId}
            respondentIndex={respondentIndex}
            order={order}
            onChangeOrder={setOrder}
          />
        );
    }
  }

  return (
    <ResponseViewContext value={view}>
      <View style={styles.header}>
        <SegmentedControl segments={TABS} value={tab} onChange={setTab} />
        {filters.length > 0 && (
          <FilterChips
            filters={filters}
            matchCount={view.responses.length}
            totalCount={allResponses.length}
            onRemove={removeFilter}
          />
        )}
      </View>
      {view.responses.length > 0 ? (
        renderTab()
      ) : (
        <ScrollingStatusView
          icon={FunnelX}
          tone="neutral"
          title="No matching responses"
          message="Nobody’s response fits these filters."
        >
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={clearFilters}
          />
        </ScrollingStatusView>
      )}
    </ResponseViewContext>
  );
}

// The screen renders for each step of a load or an export, and the tabs must not follow.
export const ResponseTabs = memo(UnmemoizedResponseTabs);

const styles = StyleSheet.create({
  header: { ...contentColumn, gap: spacing.xs, paddingBottom: spacing.sm },
});
