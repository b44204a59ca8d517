import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../forms/types';
import { useResponseView } from '../../hooks/useResponseView';
import { hasAnswerKey, type AnswerField } from '../../responses/answerFields';
import { countCorrectAnswers } from '../../responses/grades';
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
  const { responses, getSummary, openQuestion } = useResponseView();
  const summary = getSummary(field);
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
      {kind === 'histogram' ? (
        <Histogram
          bars={bars}
          totalCount={answerCount}
          legend={<ScaleLabels question={field.question} />}
        />
      ) : (
        <BarChart bars={bars} totalCount={answerCount} />
      )}
      <OtherAnswersChart field={field} summary={summary} />
    </SummaryCard>
  );
}

/** Each label names its value, because the chart above can be rows as well as columns. */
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
        {question.lowLabel && `${question.scaleLow} = ${question.lowLabel}`}
      </AppText>
      <AppText variant="footnote" color="mutedForeground" style={styles.high}>
        {question.highLabel && `${question.scaleHigh} = ${question.highLabel}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scaleLabels: { flexDirection: 'row', gap: spacing.lg },
  low: { flex: 1 },
  high: { flex: 1, textAlign: 'right' },
});
