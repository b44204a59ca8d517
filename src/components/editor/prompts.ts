import { quoteItemTitle } from '../../editor/itemNames';
import type { Loss } from '../../editor/losses';
import type { Item } from '../../forms/types';
import type { Prompt } from './useConfirmation';

// Fits two lines of a sheet's title.
const MAX_QUOTED_LENGTH = 50;

const LOSS_MESSAGES: Record<Loss, string> = {
  answers:
    'Answers that people already gave will be detached from this question. Undo can’t attach them again.',
  image: 'The current image will be removed, and Undo can’t bring it back.',
  answerKey:
    'This question has no correct answer, so it won’t be marked or give right and wrong feedback.',
  webEditorContent:
    'It holds content that only Google Forms on the web can add, and Undo can’t bring that back.',
};

export const DISCARD_PROMPT: Prompt = {
  title: 'Discard changes?',
  message: 'What you changed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const QUIZ_OFF_PROMPT: Prompt = {
  title: 'Turn off the quiz?',
  message: 'Google erases all of its points, correct answers and feedback.',
  confirmLabel: 'Turn off',
  cancelLabel: 'Keep quiz',
};

export const UNDO_PROMPT: Prompt = {
  title: 'Undo the last change?',
  message:
    'This removes a question or row that people may have answered. Their answers will be detached for good.',
  confirmLabel: 'Undo anyway',
  cancelLabel: 'Keep it',
};

export function buildDeletePrompt(item: Item, losses: Loss[]): Prompt {
  return {
    title: `Delete ${quoteItemTitle(item, MAX_QUOTED_LENGTH)}?`,
    message: describeLosses(losses),
    confirmLabel: 'Delete anyway',
    cancelLabel: 'Keep it',
  };
}

export function buildSavePrompt(losses: Loss[]): Prompt {
  return {
    title: 'Save this change?',
    message: describeLosses(losses),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  };
}

function describeLosses(losses: Loss[]): string {
  return losses.map(loss => LOSS_MESSAGES[loss]).join('\n\n');
}
