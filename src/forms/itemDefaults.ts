import { v4 as createUuid } from 'uuid';
import type {
  AnswerableItem,
  GridQuestion,
  Item,
  Option,
  Question,
  QuestionOfType,
  QuestionType,
} from './types';

const LOCAL_ID_PREFIX = 'local-';

/** An item carries a local id until Google assigns its own. */
export function createLocalItemId(): string {
  return LOCAL_ID_PREFIX + createUuid();
}

export function isLocalItemId(itemId: string): boolean {
  return itemId.startsWith(LOCAL_ID_PREFIX);
}

export function createOption(value: string): Option {
  return { value, isOther: false, jump: null, image: null };
}

export function createOtherOption(): Option {
  return { ...createOption(''), isOther: true };
}

export function createGridRow(title: string): GridQuestion['gridRows'][number] {
  return { questionId: '', title, points: 0, correctAnswers: [] };
}

const BASE_FIELDS = { questionId: '', points: 0, feedbackGeneral: '' };
const CHOICE_FIELDS = {
  ...BASE_FIELDS,
  options: [],
  shuffle: false,
  correctAnswers: [],
  feedbackRight: '',
  feedbackWrong: '',
};

const DEFAULT_QUESTIONS: { [Type in QuestionType]: QuestionOfType<Type> } = {
  short: { ...BASE_FIELDS, type: 'short', correctAnswers: [] },
  paragraph: { ...BASE_FIELDS, type: 'paragraph' },
  radio: { ...CHOICE_FIELDS, type: 'radio' },
  checkbox: { ...CHOICE_FIELDS, type: 'checkbox' },
  dropdown: { ...CHOICE_FIELDS, type: 'dropdown' },
  scale: {
    ...BASE_FIELDS,
    type: 'scale',
    scaleLow: 1,
    scaleHigh: 5,
    lowLabel: '',
    highLabel: '',
  },
  rating: { ...BASE_FIELDS, type: 'rating', ratingMax: 5, ratingIcon: 'star' },
  date: { ...BASE_FIELDS, type: 'date', includeYear: true, includeTime: false },
  time: { ...BASE_FIELDS, type: 'time', isDuration: false },
  grid: { type: 'grid', gridRows: [], gridColumns: [], gridMultiple: false },
};

export function createQuestion<Type extends QuestionType>(
  type: Type,
  fields: Partial<QuestionOfType<NoInfer<Type>>> = {},
): QuestionOfType<Type> {
  return Object.assign({}, DEFAULT_QUESTIONS[type], fields);
}

type ItemFields = Partial<Pick<Item, 'itemId' | 'title' | 'description'>>;

export function createQuestionItem(
  question: Question,
  fields: ItemFields & Partial<Pick<AnswerableItem, 'required' | 'image'>> = {},
): AnswerableItem {
  const base = { ...createBaseItem(), required: false, image: null, ...fields };
  return replaceQuestion(base, question);
}

/** Returns `item` with `question`, and with the kind that goes with its type. */
export function replaceQuestion(
  item: Omit<AnswerableItem, 'kind' | 'question'>,
  question: Question,
): AnswerableItem {
  return question.type === 'grid'
    ? { ...item, kind: 'grid', question }
    : { ...item, kind: 'question', question };
}

export function createImageItem(uri: string): Item {
  return { ...createBaseItem(), kind: 'image', image: { uri, altText: '' } };
}

export function createLayoutItem(
  kind: 'section' | 'text',
  fields: ItemFields = {},
): Item {
  return { ...createBaseItem(), ...fields, kind };
}

function createBaseItem(): Required<ItemFields> {
  return { itemId: createLocalItemId(), title: '', description: '' };
}
