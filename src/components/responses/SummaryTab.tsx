import { useMemo, type ReactNode } from 'react';
import { useResponseView } from '../../hooks/useResponseView';
import {
  listFirstFieldPerItem,
  type AnswerField,
} from '../../responses/answerFields';
import { ActivityTotals } from './ActivityTotals';
import { ClassReportSection } from './ClassReportSection';
import { GridSummaryCard } from './GridSummaryCard';
import { QuestionSummaryCard } from './QuestionSummaryCard';
import { TabList } from './TabList';

function renderCard(field: AnswerField): ReactNode {
  // The key resets a recycled card's expanded state.
  return field.item?.kind === 'grid' ? (
    <GridSummaryCard key={field.questionId} item={field.item} />
  ) : (
    <QuestionSummaryCard key={field.questionId} field={field} />
  );
}

export function SummaryTab(): ReactNode {
  const { form, fields } = useResponseView();
  const cardFields = useMemo(() => listFirstFieldPerItem(fields), [fields]);
  return (
    <TabList
      layout="cards"
      rows={cardFields}
      renderRow={renderCard}
      keyExtractor={field => field.questionId}
      header={form.isQuiz ? <ClassReportSection /> : <ActivityTotals />}
    />
  );
}
