import * as v from 'valibot';
import type { Form, Item } from './types';

const stringListSchema = v.array(v.string());
const imageSchema = v.object({ uri: v.string(), altText: v.string() });

const optionSchema = v.object({
  value: v.string(),
  isOther: v.boolean(),
  jump: v.nullable(
    v.object({
      action: v.picklist(['next', 'restart', 'submit', 'section']),
      sectionId: v.nullable(v.string()),
    }),
  ),
  image: v.nullable(imageSchema),
});

const questionEntries = {
  questionId: v.string(),
  points: v.number(),
  feedbackGeneral: v.string(),
  linkedFeedback: v.optional(
    v.array(v.picklist(['feedbackGeneral', 'feedbackRight', 'feedbackWrong'])),
  ),
};

const questionSchema = v.variant('type', [
  v.object({
    ...questionEntries,
    type: v.literal('short'),
    correctAnswers: stringListSchema,
  }),
  v.object({ ...questionEntries, type: v.literal('paragraph') }),
  v.object({
    ...questionEntries,
    type: v.picklist(['radio', 'checkbox', 'dropdown']),
    options: v.array(optionSchema),
    shuffle: v.boolean(),
    correctAnswers: stringListSchema,
    feedbackRight: v.string(),
    feedbackWrong: v.string(),
  }),
  v.object({
    ...questionEntries,
    type: v.literal('scale'),
    scaleLow: v.number(),
    scaleHigh: v.number(),
    lowLabel: v.string(),
    highLabel: v.string(),
  }),
  v.object({
    ...questionEntries,
    type: v.literal('rating'),
    ratingMax: v.number(),
    ratingIcon: v.picklist(['star', 'heart', 'thumbUp']),
  }),
  v.object({
    ...questionEntries,
    type: v.literal('date'),
    includeYear: v.boolean(),
    includeTime: v.boolean(),
  }),
  v.object({
    ...questionEntries,
    type: v.literal('time'),
    isDuration: v.boolean(),
  }),
]);

const gridQuestionSchema = v.object({
  type: v.literal('grid'),
  gridRows: v.array(
    v.object({
      questionId: v.string(),
      title: v.string(),
      points: v.number(),
      correctAnswers: stringListSchema,
    }),
  ),
  gridColumns: stringListSchema,
  gridMultiple: v.boolean(),
});

const itemEntries = {
  itemId: v.string(),
  title: v.string(),
  description: v.string(),
};
const answerableEntries = {
  ...itemEntries,
  required: v.boolean(),
  image: v.nullable(imageSchema),
};

export const itemSchema: v.GenericSchema<Item> = v.variant('kind', [
  v.object({
    ...answerableEntries,
    kind: v.literal('question'),
    question: questionSchema,
  }),
  v.object({
    ...answerableEntries,
    kind: v.literal('grid'),
    question: gridQuestionSchema,
  }),
  v.object({ ...itemEntries, kind: v.literal('section') }),
  v.object({ ...itemEntries, kind: v.literal('text') }),
  v.object({ ...itemEntries, kind: v.literal('image'), image: imageSchema }),
  v.object({
    ...itemEntries,
    kind: v.literal('unsupported'),
    unsupportedType: v.picklist(['video', 'fileUpload', 'unknown']),
    questionId: v.nullable(v.string()),
    points: v.number(),
  }),
]);

export const formSchema = v.object({
  formId: v.string(),
  revisionId: v.string(),
  responderUri: v.string(),
  editorUri: v.string(),
  title: v.string(),
  description: v.string(),
  isQuiz: v.boolean(),
  emailCollection: v.picklist(['off', 'typed', 'verified']),
  publishState: v.picklist(['published', 'unpublished', 'legacy']),
  acceptingResponses: v.boolean(),
  items: v.array(itemSchema),
}) satisfies v.GenericSchema<Form>;
