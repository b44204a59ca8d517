import {
  createGridRow,
  createLayoutItem,
  createQuestion,
} from '../itemDefaults';
import type { FormDraft } from '../types';
import {
  createChoice,
  createOptionalItem,
  createRequiredItem,
} from './templateItems';

export function createQuizDraft(): FormDraft {
  return {
    title: 'General knowledge quiz',
    description: 'Each correct answer earns 4 points. Don’t look anything up!',
    isQuiz: true,
    emailCollection: 'off',
    items: [
      createRequiredItem('Your name', createQuestion('short')),
      createRequiredItem(
        'Which planet is closest to the Sun?',
        createChoice('radio', ['Venus', 'Mercury', 'Mars', 'Earth'], {
          points: 4,
          correctAnswers: ['Mercury'],
          feedbackWrong: 'Mercury is the closest, although Venus is hotter.',
        }),
      ),
      createRequiredItem(
        'Which of these are mammals? Choose all that apply.',
        createChoice('checkbox', ['Dolphin', 'Shark', 'Bat', 'Penguin'], {
          points: 4,
          correctAnswers: ['Dolphin', 'Bat'],
          feedbackWrong: 'Dolphins and bats both feed milk to their young.',
        }),
      ),
      createRequiredItem(
        'What is 12 × 12? Answer in digits.',
        createQuestion('short', { points: 4, correctAnswers: ['144'] }),
      ),
      createRequiredItem(
        'Which is the largest ocean?',
        createChoice('dropdown', ['Arctic', 'Atlantic', 'Indian', 'Pacific'], {
          points: 4,
          correctAnswers: ['Pacific'],
          feedbackWrong: 'The Pacific covers almost a third of the Earth.',
        }),
      ),
      createRequiredItem(
        'True or false: sound travels faster than light.',
        createChoice('radio', ['True', 'False'], {
          points: 4,
          correctAnswers: ['False'],
          feedbackWrong:
            'Light is faster: you see lightning before you hear thunder.',
        }),
      ),
    ],
  };
}

export function createClassSurveyDraft(): FormDraft {
  return {
    title: 'How is this class going?',
    description:
      'This survey doesn’t ask for your name. Honest answers help me make the class better.',
    isQuiz: false,
    emailCollection: 'off',
    items: [
      createRequiredItem(
        'How much are you enjoying this class?',
        createQuestion('rating'),
      ),
      createRequiredItem(
        'How is the pace of the lessons?',
        createChoice('radio', ['Too slow', 'About right', 'Too fast']),
      ),
      createRequiredItem(
        'How confident do you feel about what we’ve covered?',
        createQuestion('scale', {
          lowLabel: 'Not confident',
          highLabel: 'Very confident',
        }),
      ),
      createRequiredItem(
        'How often is each of these true?',
        createQuestion('grid', {
          gridRows: [
            'Instructions are clear',
            'I feel able to ask for help',
            'Feedback helps me improve',
          ].map(createGridRow),
          gridColumns: ['Rarely', 'Sometimes', 'Usually', 'Always'],
        }),
      ),
      createLayoutItem('section', {
        title: 'How you learn',
        description: 'Skip any question that you’d rather not answer.',
      }),
      createOptionalItem(
        'What helps you learn most?',
        createChoice(
          'checkbox',
          [
            'Worked examples',
            'Group work',
            'Class discussion',
            'Working on my own',
          ],
          { hasOther: true },
        ),
      ),
      createOptionalItem(
        'How long do you spend on homework for this class each week?',
        createChoice('radio', [
          'Less than 1 hour',
          '1 to 3 hours',
          'More than 3 hours',
        ]),
      ),
      createOptionalItem(
        'Which topic would you like to go over again?',
        createQuestion('short'),
      ),
      createOptionalItem(
        'What is one thing you would change about this class?',
        createQuestion('paragraph'),
      ),
    ],
  };
}
