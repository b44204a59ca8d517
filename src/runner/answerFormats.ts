import type { AnswerableItem, Question } from '../forms/types';
import { fitsDateQuestion, isTimeAnswer } from './dateAnswers';

export function listQuestionIds({ question }: AnswerableItem): string[] {
  return question.type === 'grid'
    ? question.gridRows.map(row => row.questionId)
    : [question.questionId];
}

export function allowsMultipleValues(question: Question): boolean {
  return (
    question.type === 'checkbox' ||
    (question.type === 'grid' && question.gridMultiple)
  );
}

/** True when the input of `question` can produce `value`, other than as Other text. */
export function isPossibleValue(question: Question, value: string): boolean {
  switch (question.type) {
    case 'short':
      return !value.includes('\n');
    case 'paragraph':
      return true;
    case 'radio':
    case 'checkbox':
    case 'dropdown':
      return question.options.some(option => option.value === value);
    case 'grid':
      return question.gridColumns.includes(value);
    case 'scale':
      return isIntegerInRange(value, question.scaleLow, question.scaleHigh);
    case 'rating':
      return isIntegerInRange(value, 1, question.ratingMax);
    case 'date':
      return fitsDateQuestion(value, question);
    case 'time':
      return question.isDuration
        ? value.split(':').length === 3
        : isTimeAnswer(value);
  }
}

function isIntegerInRange(value: string, low: number, high: number): boolean {
  return /^\d+$/.test(value) && Number(value) >= low && Number(value) <= high;
}
