import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import type { AnswerField } from '../../responses/answerFields';
import { formatAnswer } from '../../responses/answerText';
import { getAnswerGrade } from '../../responses/grades';
import type { FormResponse } from '../../responses/types';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import { GradeIcon } from './GradeMarks';

const MAX_EXCERPT_LINE_COUNT = 4;

interface Props {
  field: AnswerField;
  responses: readonly FormResponse[];
}

export function LatestAnswers({ field, responses }: Props): ReactNode {
  const { colors } = useTheme();
  const { openRespondent } = useResponseView();
  return responses.map(response => (
    <Touchable
      key={response.responseId}
      accessibilityHint="Opens this response"
      onPress={() => openRespondent(response)}
      style={[styles.excerpt, { backgroundColor: colors.control }]}
    >
      <AppText numberOfLines={MAX_EXCERPT_LINE_COUNT} style={styles.text}>
        {formatAnswer(field, response.answers[field.questionId] ?? [])}
      </AppText>
      <GradeIcon grade={getAnswerGrade(field, response)} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  excerpt: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: cornerRadius.field,
  },
  text: { flex: 1 },
});
