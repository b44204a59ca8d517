import { guessSetup } from '../../src/checkin/setup';
import { listAnswerFields } from '../../src/responses/answerFields';
import { RSVP_FIELDS, RSVP_SETUP } from '../support/checkInEvent';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';

function guessFromTitles(...titles) {
  return guessSetup(
    listAnswerFields(titles.map(title => buildQuestion({ id: title, title }))),
  );
}

function guessComing(title, options) {
  return guessSetup(listAnswerFields([buildChoiceQuestion({ title, options })]))
    .coming;
}

test('guesses the whole set-up of a plain RSVP form', () => {
  expect(guessSetup(RSVP_FIELDS)).toEqual(RSVP_SETUP);
});

test.each([
  [['Phone', 'YOUR NAME'], 'YOUR NAME'],
  [['Company name', 'Full name'], 'Full name'],
  [
    ['Phone', 'What are the names of people attending?'],
    'What are the names of people attending?',
  ],
  [['Who are you?', 'Phone'], 'Who are you?'],
  [[], null],
])('takes the name from %j as %j', (titles, expected) => {
  expect(guessFromTitles(...titles).nameQuestionId).toBe(expected);
});

test('prefers a surname and the party size as details', () => {
  const setup = guessFromTitles(
    'First name',
    'Allergies',
    'How many guests?',
    'Last name',
  );

  expect(setup.detailQuestionIds).toEqual(['Last name', 'How many guests?']);
});

test.each([
  [['No', 'YES'], ['YES']],
  [['Yes, I’ll be there', 'Sorry, can’t make it'], ['Yes, I’ll be there']],
  [['I won’t attend', 'I might attend', 'I will attend'], ['I will attend']],
  [['Joyfully accepts', 'Regretfully declines'], ['Joyfully accepts']],
  [
    ['Yes, no guest', 'Yes, plus one', 'Not coming'],
    ['Yes, no guest', 'Yes, plus one'],
  ],
  [['✅ Sí', '❌ No'], ['✅ Sí']],
])('reads the options %j as coming for %j', (options, expected) => {
  expect(guessComing('RSVP', options).values).toEqual(expected);
});

test.each(['Do you need parking?', 'Have you attended before?'])(
  'hides nobody because of their answer to %j',
  title => {
    expect(guessComing(title, ['Yes', 'No'])).toBeNull();
  },
);
