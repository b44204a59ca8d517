import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemTitle } from '../../editor/itemNames';
import {
  listAnswerFields,
  type AnswerField,
} from '../../responses/answerFields';
import { formatAnswer } from '../../responses/answerText';
import { getAnswerGrade } from '../../responses/grades';
import type { FormResponse } from '../../responses/types';
import { spacing, useTheme } from '../../theme';
import { AppText, Card } from '../ui';
import { AnswerKeyText, GradeIcon, PointsBadge } from './GradeMarks';

interface Props {
  field: AnswerField;
  response: FormResponse;
}

/** One respondent's answer to the question of `field`, or to every row of its grid. */
export function AnswerCard({ field, response }: Props): ReactNode {
  const { colors } = useTheme();
  if (field.item?.kind !== 'grid') {
    return (
      <Card>
        <Answer field={field} response={response} />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="caption" color="mutedForeground">
        {getItemTitle(field.item)}
      </AppText>
      {listAnswerFields([field.item]).map(rowField => (
        <View
          key={rowField.questionId}
          style={[styles.gridRow, { borderTopColor: colors.separator }]}
        >
          <Answer field={rowField} response={response} />
        </View>
      ))}
    </Card>
  );
}

function Answer({ field, response }: Props): ReactNode {
  const values = response.answers[field.questionId];
  const grade = getAnswerGrade(field, response);
  const valueVariant =
    field.question?.type === 'paragraph' ? 'body' : 'bodyStrong';
  return (
    <>
      <View style={styles.row}>
        <AppText variant="caption" color="mutedForeground" style={styles.text}>
          {field.rowTitle ?? field.title}
        </AppText>
        {grade && <PointsBadge grade={grade} points={field.points} />}
      </View>
      {values ? (
        <View style={[styles.row, values.length > 1 && styles.topAligned]}>
          <GradeIcon grade={grade} />
          <View style={styles.values}>
            {values.map((value, index) => (
              <AppText key={index} variant={valueVariant} selectable>
                {formatAnswer(field, [value])}
              </AppText>
            ))}
          </View>
        </View>
      ) : (
        <AppText color="mutedForeground">No answer</AppText>
      )}
      {grade?.status !== 'correct' && <AnswerKeyText field={field} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  topAligned: { alignItems: 'flex-start' },
  values: { flex: 1, gap: 6 },
  gridRow: {
    gap: 2,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
