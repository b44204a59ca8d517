import { createGridRow, createQuestion } from '../itemDefaults';
import type { FormDraft } from '../types';
import {
  createChoice,
  createOptionalItem,
  createRequiredItem,
} from './templateItems';

export function createFeedbackDraft(): FormDraft {
  return {
    title: 'How was your visit?',
    description:
      'Thanks for coming by. This takes about a minute, and we read every answer.',
    isQuiz: false,
    emailCollection: 'off',
    items: [
      createRequiredItem(
        'How would you rate your visit overall?',
        createQuestion('rating'),
      ),
      createOptionalItem(
        'How did we do on each of these?',
        createQuestion('grid', {
          gridRows: [
            'Quality',
            'Service',
            'Waiting time',
            'Value for money',
          ].map(createGridRow),
          gridColumns: ['Poor', 'OK', 'Good', 'Excellent'],
        }),
      ),
      createOptionalItem(
        'How likely are you to recommend us to a friend?',
        createQuestion('scale', {
          scaleLow: 0,
          scaleHigh: 10,
          lowLabel: 'Not at all likely',
          highLabel: 'Extremely likely',
        }),
      ),
      createOptionalItem(
        'How did you hear about us?',
        createChoice(
          'radio',
          ['Friends or family', 'Passing by', 'Search or maps', 'Social media'],
          { hasOther: true },
        ),
      ),
      createOptionalItem(
        'What is one thing we could do better?',
        createQuestion('paragraph'),
      ),
    ],
  };
}

export function createRsvpDraft(): FormDraft {
  return {
    title: 'You’re invited',
    description:
      'We’d love to see you. Please reply even if you can’t come, so that we can plan.',
    isQuiz: false,
    emailCollection: 'off',
    items: [
      createRequiredItem('Your full name', createQuestion('short')),
      createRequiredItem(
        'Can you come?',
        createChoice('radio', ['Yes, I’ll be there', 'No, I can’t make it']),
      ),
      createOptionalItem(
        'How many guests are you bringing?',
        createChoice('dropdown', ['None', '1', '2', '3', '4']),
      ),
      createOptionalItem(
        'Does anyone in your party have dietary needs?',
        createChoice(
          'checkbox',
          [
            'Vegetarian',
            'Vegan',
            'Gluten-free',
            'Nut allergy',
            'Halal',
            'Kosher',
          ],
          { hasOther: true },
        ),
      ),
      createOptionalItem(
        'Email or phone number, in case plans change',
        createQuestion('short'),
      ),
      createOptionalItem(
        'Any access needs, or anything else we should know?',
        createQuestion('paragraph'),
      ),
    ],
  };
}

export function createSignupDraft(): FormDraft {
  return {
    title: 'Sign up to join us',
    description:
      'Leave your details and we’ll be in touch. We use them only to contact you about this.',
    isQuiz: false,
    emailCollection: 'off',
    items: [
      createRequiredItem('Your full name', createQuestion('short')),
      createRequiredItem('Email address', createQuestion('short')),
      createOptionalItem('Phone number', createQuestion('short')),
      createRequiredItem(
        'When are you usually free?',
        createChoice('checkbox', [
          'Weekday mornings',
          'Weekday afternoons',
          'Weekday evenings',
          'Weekends',
        ]),
      ),
      createOptionalItem(
        'Is there anything you’d like to ask or tell us?',
        createQuestion('paragraph'),
      ),
    ],
  };
}
