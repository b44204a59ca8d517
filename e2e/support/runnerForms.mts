/** Forms in Google's JSON for the kiosk and Offline fill. */

export function buildQuestionItem(title, question) {
  return { title, questionItem: { question } };
}

export function buildChoices(type, options) {
  return {
    type,
    options: options.map(option =>
      typeof option === 'string' ? { value: option } : option,
    ),
  };
}

function buildGridItem(title, type, rows, columns) {
  return {
    title,
    questionGroupItem: {
      questions: rows.map(row => ({ rowQuestion: { title: row } })),
      grid: { columns: buildChoices(type, columns) },
    },
  };
}

const FLOOR_PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
  <path fill="#f3efe4" d="M0 0h600v240H0z"/><path fill="#cfe3c4" d="M24 24h250v192H24z"/>
  <path fill="#dcd3bd" d="M298 24h278v84H298zM298 132h278v84H298z"/>
  <circle fill="#16732f" cx="149" cy="120" r="18"/></svg>`;

export const FLOOR_PLAN_ITEM = {
  title: 'Where to find us',
  imageItem: {
    image: {
      contentUri: `data:image/svg+xml;base64,${btoa(FLOOR_PLAN_SVG)}`,
      altText: 'Floor plan',
    },
  },
};

export const SIGNUP_FORM = {
  info: { title: 'Club signup' },
  items: [
    buildQuestionItem('Name', {
      questionId: '0000000a',
      textQuestion: {},
      required: true,
    }),
  ],
};

export const WIDEST_INPUTS_FORM = {
  info: { title: 'Rate your visit' },
  items: [
    buildQuestionItem('Would you recommend us?', {
      scaleQuestion: {
        high: 10,
        lowLabel: 'Not at all',
        highLabel: 'Definitely',
      },
      required: true,
    }),
    buildQuestionItem('How was the food?', {
      ratingQuestion: { ratingScaleLevel: 10, iconType: 'STAR' },
    }),
    buildGridItem('Drinks', 'RADIO', ['Coffee'], [...'12345']),
    buildGridItem(
      'Tables',
      'CHECKBOX',
      ['Where did you sit?'],
      [...'ABCDEFGH'],
    ),
  ],
};

export const EVERY_TYPE_FORM = {
  info: { title: 'Workshop registration' },
  settings: { emailCollectionType: 'RESPONDER_INPUT' },
  items: [
    buildQuestionItem('Your name', { textQuestion: {}, required: true }),
    buildQuestionItem('What do you hope to learn?', {
      textQuestion: { paragraph: true },
    }),
    { title: 'Your choices', pageBreakItem: {} },
    buildQuestionItem('How will you get here?', {
      choiceQuestion: buildChoices('RADIO', ['By train', { isOther: true }]),
    }),
    buildQuestionItem('Topics', {
      choiceQuestion: buildChoices('CHECKBOX', [
        'Printing',
        'Binding',
        { isOther: true },
      ]),
    }),
    buildQuestionItem('Table', {
      choiceQuestion: buildChoices(
        'DROP_DOWN',
        Array.from({ length: 200 }, (_, index) => `Table ${index + 1}`),
      ),
    }),
    { title: 'About you', pageBreakItem: {} },
    buildQuestionItem('How experienced are you?', {
      scaleQuestion: { high: 10, lowLabel: 'New to it', highLabel: 'Expert' },
    }),
    buildQuestionItem('How was signing up?', {
      ratingQuestion: { ratingScaleLevel: 7, iconType: 'HEART' },
    }),
    buildGridItem(
      'How useful is each format?',
      'RADIO',
      ['Talks', 'Practice'],
      ['Not very', 'Somewhat', 'Very'],
    ),
    buildGridItem('Meals', 'CHECKBOX', ['Monday'], ['Lunch', 'Dinner']),
    { title: 'Dates and times', pageBreakItem: {} },
    buildQuestionItem('Arrival', { dateQuestion: { includeYear: true } }),
    buildQuestionItem('Birthday', { dateQuestion: {} }),
    buildQuestionItem('Departure', {
      dateQuestion: { includeYear: true, includeTime: true },
    }),
    buildQuestionItem('Wake-up call', { timeQuestion: {} }),
    buildQuestionItem('Journey time', { timeQuestion: { duration: true } }),
  ],
};
