import {
  createOption,
  createQuestion,
  createQuestionItem,
} from '../../src/forms/itemDefaults';

export function buildForm(fields = {}) {
  return {
    formId: 'form-1',
    revisionId: 'revision-1',
    responderUri: 'https://docs.google.com/forms/d/e/responder-1/viewform',
    editorUri: 'https://docs.google.com/forms/d/form-1/edit',
    title: 'Club signup',
    description: '',
    isQuiz: false,
    emailCollection: 'off',
    publishState: 'published',
    acceptingResponses: true,
    items: [],
    ...fields,
  };
}

/** A saved question whose question id is `id` and whose item id is `item-<id>`. */
export function buildQuestion({
  id = 'name',
  type = 'short',
  title = 'Name',
  description = '',
  required = false,
  ...questionFields
} = {}) {
  const question = createQuestion(type, { questionId: id, ...questionFields });
  return createQuestionItem(question, {
    itemId: `item-${id}`,
    title,
    description,
    required,
  });
}

/** Each option is a value or an Option. */
export function buildChoiceQuestion({
  options = ['Tea', 'Coffee'],
  ...fields
} = {}) {
  return buildQuestion({
    id: 'drink',
    type: 'radio',
    title: 'Drink',
    options: options.map(option =>
      typeof option === 'string' ? createOption(option) : option,
    ),
    ...fields,
  });
}

/** A saved grid whose rows have the question ids `<id>-0`, `<id>-1` and so on. */
export function buildGrid({
  id = 'grid',
  title = 'Rate us',
  rows = ['Food', 'Venue'],
  columns = ['Good', 'Bad'],
  gridMultiple = false,
  required = false,
} = {}) {
  const gridRows = rows.map((rowTitle, index) => ({
    questionId: `${id}-${index}`,
    title: rowTitle,
    points: 0,
    correctAnswers: [],
  }));
  const question = createQuestion('grid', {
    gridRows,
    gridColumns: columns,
    gridMultiple,
  });
  return createQuestionItem(question, {
    itemId: `item-${id}`,
    title,
    required,
  });
}
