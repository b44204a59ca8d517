import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import { hasAnswerKey, type AnswerField } from '../../responses/answerFields';
import { formatAnswer } from '../../responses/answerText';
import { countCorrectAnswers, getAnswerGrade } from '../../responses/grades';
import { listAnsweringResponses } from '../../responses/summaries';
import type { FormResponse } from '../../responses/types';
import { spacing } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { AppText, GroupLabel, Icon, Touchable } from '../ui';
import { AnswerKeyText, GradeIcon } from './GradeMarks';
import { TabList } from './TabList';

const MAX_ANSWER_LINE_COUNT = 12;

/** Every answer to one question, newest first. */
export function AnswerList({ field }: { field: AnswerField }): ReactNode {
  const { responses, getName, openRespondent } = useResponseView();
  const answering = useMemo(
    () => listAnsweringResponses(field, responses).reverse(),
    [field, responses],
  );
  const skippedCount = responses.length - answering.length;
  const countTexts = [
    formatCount(answering.length, 'answer'),
    hasAnswerKey(field) &&
      `${formatNumber(countCorrectAnswers(field, answering).correctCount)} correct`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
  ];

  function renderAnswer(response: FormResponse): ReactNode {
    return (
      <Touchable
        accessibilityHint="Opens this response"
        onPress={() => openRespondent(response)}
        style={styles.row}
      >
        <GradeIcon grade={getAnswerGrade(field, response)} />
        <View style={styles.text}>
          <AppText numberOfLines={MAX_ANSWER_LINE_COUNT}>
            {formatAnswer(field, response.answers[field.questionId] ?? [])}
          </AppText>
          <AppText variant="caption" color="mutedForeground" numberOfLines={2}>
            {getName(response)} · {formatDayAndTime(response.submittedAt)}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={18} color="mutedForeground" />
      </Touchable>
    );
  }

  return (
    <TabList
      scrollResetKey={field.questionId}
      layout="group"
      rows={answering}
      renderRow={renderAnswer}
      keyExtractor={response => response.responseId}
      header={
        <>
          <GroupLabel>{countTexts.filter(Boolean).join(' · ')}</GroupLabel>
          <AnswerKeyText field={field} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
