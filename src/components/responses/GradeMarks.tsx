import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import { hasAnswerKey, type AnswerField } from '../../responses/answerFields';
import {
  getScore,
  type AnswerGrade,
  type GradeStatus,
} from '../../responses/grades';
import type { FormResponse } from '../../responses/types';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Badge, Icon } from '../ui';

const GRADE_TONES: Record<GradeStatus, Tone> = {
  correct: 'primary',
  partial: 'warning',
  incorrect: 'error',
  ungraded: 'neutral',
};

export function GradeIcon({ grade }: { grade: AnswerGrade | null }): ReactNode {
  if (grade?.status !== 'correct' && grade?.status !== 'incorrect') {
    return null;
  }
  const isCorrect = grade.status === 'correct';
  return (
    <View
      accessible
      role="img"
      aria-label={isCorrect ? 'Correct' : 'Incorrect'}
    >
      <Icon
        icon={isCorrect ? CircleCheck : CircleX}
        size={18}
        color={isCorrect ? 'primaryText' : 'errorText'}
      />
    </View>
  );
}

export function PointsBadge({
  grade: { status, score },
  points,
}: {
  grade: AnswerGrade;
  points: number;
}): ReactNode {
  const earned = status === 'ungraded' ? '–' : formatNumber(score);
  // A teacher can award every point to an answer that Google does not mark as correct.
  const hasFullPoints = status === 'partial' && score >= points;
  return (
    <Badge
      label={`${earned} / ${formatNumber(points)}`}
      tone={hasFullPoints ? 'primary' : GRADE_TONES[status]}
    />
  );
}

export function AnswerKeyText({ field }: { field: AnswerField }): ReactNode {
  return (
    hasAnswerKey(field) && (
      <AppText variant="caption" color="mutedForeground">
        Correct: {field.correctAnswers.join(', ')}
      </AppText>
    )
  );
}

interface ScoreTextProps {
  response: FormResponse;
  variant: 'title' | 'bodyStrong';
}

/** A quiz response's total, such as "16 / 20". */
export function ScoreText({ response, variant }: ScoreTextProps): ReactNode {
  const { fields, totalPoints } = useResponseView();
  const score = getScore(response, fields);
  if (score === null) {
    return <Badge label="Not graded" tone="neutral" />;
  }
  return (
    <AppText variant={variant} isTabular>
      {formatNumber(score)}
      <AppText variant="bodyStrong" color="mutedForeground">
        {` / ${formatNumber(totalPoints)}`}
      </AppText>
    </AppText>
  );
}
