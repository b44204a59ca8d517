import {
  createOption,
  createOtherOption,
  createQuestion,
  createQuestionItem,
} from '../itemDefaults';
import type { ChoiceQuestion, Item, Question } from '../types';

export function createRequiredItem(title: string, question: Question): Item {
  return createQuestionItem(question, { title, required: true });
}

export function createOptionalItem(title: string, question: Question): Item {
  return createQuestionItem(question, { title });
}

export function createChoice(
  type: ChoiceQuestion['type'],
  values: string[],
  { hasOther, ...fields }: Partial<ChoiceQuestion> & { hasOther?: true } = {},
): Question {
  const options = values.map(createOption);
  return createQuestion(type, {
    ...fields,
    options: hasOther ? [...options, createOtherOption()] : options,
  });
}
