import { hasAnswerKey, type AnswerField } from './answerFields';
import type { FormResponse } from './types';

export type GradeStatus = 'correct' | 'partial' | 'incorrect' | 'ungraded';

export interface AnswerGrade {
  status: GradeStatus;
  score: number;
}

export interface CorrectnessCounts {
  correctCount: number;
  gradedCount: number;
}

/**
 * Returns Google's score, or null when the response is not graded. Google may omit a score of zero,
 * so a missing one is zero only if an answer key was applied and no answer earned a point.
 */
export function getScore(
  { totalScore, grades }: FormResponse,
  fields: readonly AnswerField[],
): number | null {
  if (totalScore !== undefined || grades === undefined) {
    return totalScore ?? null;
  }
  const isGraded = fields.some(
    field => hasAnswerKey(field) && field.questionId in grades,
  );
  const hasPoints = Object.values(grades).some(grade => grade.score !== 0);
  return isGraded && !hasPoints ? 0 : null;
}

/** Returns null when `field` is not part of the grading. */
export function getAnswerGrade(
  field: AnswerField,
  response: FormResponse,
): AnswerGrade | null {
  if (field.points === 0 && !hasAnswerKey(field)) {
    return null;
  }
  const grade = response.grades?.[field.questionId];
  if (!grade) {
    return { status: 'ungraded', score: 0 };
  }
  const { score, isCorrect } = grade;
  if (isCorrect) {
    return { status: 'correct', score };
  }
  if (score > 0) {
    return { status: 'partial', score };
  }
  // Google sends the same empty grade for a wrong answer and for one that awaits the teacher.
  return { status: hasAnswerKey(field) ? 'incorrect' : 'ungraded', score };
}

export function countCorrectAnswers(
  { questionId }: AnswerField,
  responses: readonly FormResponse[],
): CorrectnessCounts {
  const counts = { correctCount: 0, gradedCount: 0 };
  for (const response of responses) {
    const grade = response.grades?.[questionId];
    if (grade) {
      counts.gradedCount += 1;
      counts.correctCount += grade.isCorrect ? 1 : 0;
    }
  }
  return counts;
}
