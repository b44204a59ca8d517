import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useResponseView } from '../../hooks/useResponseView';
import { ScrollingStatusView } from '../ui';
import { AnswerList } from './AnswerList';
import { PagerFooter, type PagerProps } from './PagerFooter';
import { QuestionPicker } from './QuestionPicker';
import { SwipePager } from './SwipePager';

export function QuestionTab({
  questionId,
}: {
  questionId: string | null;
}): ReactNode {
  const { fields, openQuestion } = useResponseView();
  const index = Math.max(
    fields.findIndex(field => field.questionId === questionId),
    0,
  );
  const field = fields[index];
  if (!field) {
    return (
      <ScrollingStatusView
        icon={List}
        tone="neutral"
        title="This form has no questions"
      />
    );
  }
  const pagerProps: PagerProps = {
    index,
    count: fields.length,
    onChangeIndex: nextIndex => openQuestion(fields[nextIndex] ?? field),
  };
  return (
    <>
      <QuestionPicker selectedField={field} />
      <SwipePager {...pagerProps}>
        <AnswerList field={field} />
      </SwipePager>
      <PagerFooter {...pagerProps} pageName="question" />
    </>
  );
}
