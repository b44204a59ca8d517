import { dequal } from 'dequal';
import { replaceQuestion } from '../forms/itemDefaults';
import { getItemPoints } from '../forms/points';
import {
  isAnswerableItem,
  isChoiceQuestion,
  type Item,
  type Question,
} from '../forms/types';

export function removeGrading(question: Question): Question {
  if (question.type === 'grid') {
    const gridRows = question.gridRows.map(row => ({
      ...row,
      points: 0,
      correctAnswers: [],
    }));
    return { ...question, gridRows };
  }
  const { linkedFeedback, ...fields } = question;
  const ungradedQuestion = { ...fields, points: 0, feedbackGeneral: '' };
  if (isChoiceQuestion(ungradedQuestion)) {
    return {
      ...ungradedQuestion,
      correctAnswers: [],
      feedbackRight: '',
      feedbackWrong: '',
    };
  }
  return ungradedQuestion.type === 'short'
    ? { ...ungradedQuestion, correctAnswers: [] }
    : ungradedQuestion;
}

export function removeItemGrading(item: Item): Item {
  if (isAnswerableItem(item)) {
    return replaceQuestion(item, removeGrading(item.question));
  }
  return item.kind === 'unsupported' ? { ...item, points: 0 } : item;
}

/** Returns true when `question` has points, correct answers or feedback. */
export function hasGrading(question: Question): boolean {
  return !dequal(question, removeGrading(question));
}

export function hasItemGrading(item: Item): boolean {
  return isAnswerableItem(item)
    ? hasGrading(item.question)
    : getItemPoints(item) > 0;
}

export function hasAnswerKey(item: Item): boolean {
  return (
    item.kind === 'question' &&
    'correctAnswers' in item.question &&
    item.question.correctAnswers.length > 0
  );
}
