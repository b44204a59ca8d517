import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import type { AnswerField } from '../../responses/answerFields';
import { formatAnswer } from '../../responses/answerText';
import { getAnswerGrade } from '../../responses/grades';
import type { FormResponse } from '../../responses/types';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Touchable } from '../ui';
import { ExpandableList } from './ExpandableList';
import { GradeIcon } from './GradeMarks';

const MAX_EXCERPT_LINE_COUNT = 4;
const INITIAL_OTHER_COUNT = 5;

interface LatestAnswersProps {
  field: AnswerField;
  responses: readonly FormResponse[];
}

export function LatestAnswers({
  field,
  responses,
}: LatestAnswersProps): ReactNode {
  const { colors } = useTheme();
  const { openRespondent } = useResponseView();
  return responses.map(response => (
    <Touchable
      key={response.responseId}
      accessibilityHint="Opens this response"
      onPress={() => openRespondent(response)}
      style={[
        styles.excerpt,
        styles.target,
        { backgroundColor: colors.control },
      ]}
    >
      <AppText numberOfLines={MAX_EXCERPT_LINE_COUNT} style={styles.text}>
        {formatAnswer(field, response.answers[field.questionId] ?? [])}
      </AppText>
      <GradeIcon grade={getAnswerGrade(field, response)} />
    </Touchable>
  ));
}

/** The text behind a chart's Other bar. */
export function OtherAnswers({
  valueCounts,
}: {
  valueCounts: readonly [string, number][];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ExpandableList
      rows={valueCounts}
      initialCount={INITIAL_OTHER_COUNT}
      renderRow={([value, count]) => (
        <View
          key={value}
          accessible
          style={[styles.excerpt, { backgroundColor: colors.control }]}
        >
          <AppText
            variant="caption"
            numberOfLines={MAX_EXCERPT_LINE_COUNT}
            style={styles.text}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="mutedForeground" isTabular>
            {formatNumber(count)}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.field,
  },
  target: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.md },
  text: { flex: 1 },
});
