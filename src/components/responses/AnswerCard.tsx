import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnswerField } from '../../responses/answerFields';
import { formatAnswer } from '../../responses/answerText';
import { getAnswerGrade } from '../../responses/grades';
import type { FormResponse } from '../../responses/types';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';
import { AnswerKeyText, GradeIcon, PointsBadge } from './GradeMarks';

interface Props {
  field: AnswerField;
  response: FormResponse;
}

/** One respondent's answer to one question. */
export function AnswerCard({ field, response }: Props): ReactNode {
  const values = response.answers[field.questionId];
  const grade = getAnswerGrade(field, response);
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="caption" color="mutedForeground" style={styles.text}>
          {field.title}
        </AppText>
        {grade && <PointsBadge grade={grade} points={field.points} />}
      </View>
      {values ? (
        <View style={styles.row}>
          <GradeIcon grade={grade} />
          <AppText
            variant={
              field.question?.type === 'paragraph' ? 'body' : 'bodyStrong'
            }
            selectable
            style={styles.text}
          >
            {formatAnswer(field, values)}
          </AppText>
        </View>
      ) : (
        <AppText color="mutedForeground">No answer</AppText>
      )}
      {grade?.status !== 'correct' && <AnswerKeyText field={field} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
