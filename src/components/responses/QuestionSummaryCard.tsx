import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../forms/types';
import { useResponseView } from '../../hooks/useResponseView';
import { hasAnswerKey, type AnswerField } from '../../responses/answerFields';
import { countCorrectAnswers } from '../../responses/grades';
import { summarizeField } from '../../responses/summaries';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Badge, TextButton } from '../ui';
import { BarChart } from './BarChart';
import { AnswerKeyText } from './GradeMarks';
import { Histogram } from './Histogram';
import { formatAverage, formatCorrectCount } from './labels';
import { LatestAnswers } from './LatestAnswers';
import { OtherAnswersChart } from './OtherAnswersChart';
import { SummaryCard } from './SummaryCard';

export function QuestionSummaryCard({
  field,
}: {
  field: AnswerField;
}): ReactNode {
  const { responses, openQuestion } = useResponseView();
  // Each card aggregates its own question, so only the visible ones cost time.
  const summary = useMemo(
    () => summarizeField(field, responses),
    [field, responses],
  );
  const correctness = useMemo(
    () => (hasAnswerKey(field) ? countCorrectAnswers(field, responses) : null),
    [field, responses],
  );
  const detail = correctness?.gradedCount
    ? formatCorrectCount(correctness)
    : formatCount(summary.answerCount, 'answer');
  const seeAllButton = (
    <TextButton
      label="See all"
      accessibleName={`See all answers to ${field.title}`}
      variant="captionStrong"
      onPress={() => openQuestion(field)}
    />
  );

  if (summary.kind === 'text') {
    return (
      <SummaryCard
        title={field.title}
        detail={detail}
        accessory={summary.answerCount > 0 && seeAllButton}
      >
        <LatestAnswers field={field} responses={summary.latestResponses} />
        <AnswerKeyText field={field} />
      </SummaryCard>
    );
  }
  const { kind, bars, answerCount, average, otherValueCounts } = summary;
  const Chart = kind === 'histogram' ? Histogram : BarChart;
  return (
    <SummaryCard
      title={field.title}
      detail={detail}
      accessory={
        average === undefined ? (
          otherValueCounts.length > 0 && seeAllButton
        ) : (
          <Badge label={`Average ${formatAverage(average)}`} />
        )
      }
    >
      <Chart bars={bars} totalCount={answerCount} />
      <ScaleLabels question={field.question} />
      <OtherAnswersChart field={field} summary={summary} />
    </SummaryCard>
  );
}

function ScaleLabels({ question }: { question: Question | null }): ReactNode {
  if (
    question?.type !== 'scale' ||
    !(question.lowLabel || question.highLabel)
  ) {
    return null;
  }
  return (
    <View style={styles.scaleLabels}>
      <AppText variant="footnote" color="mutedForeground" style={styles.low}>
        {question.lowLabel}
      </AppText>
      <AppText variant="footnote" color="mutedForeground" style={styles.high}>
        {question.highLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scaleLabels: { flexDirection: 'row', gap: spacing.lg },
  low: { flex: 1 },
  high: { flex: 1, textAlign: 'right' },
});
