import type { FormDraft } from '../types';
import { createClassSurveyDraft, createQuizDraft } from './classroomTemplates';
import {
  createFeedbackDraft,
  createRsvpDraft,
  createSignupDraft,
} from './generalTemplates';

export interface Template {
  id: 'feedback' | 'rsvp' | 'quiz' | 'signup' | 'classSurvey';
  name: string;
  createDraft: () => FormDraft;
}

export const TEMPLATES: readonly Template[] = [
  { id: 'feedback', name: 'Feedback', createDraft: createFeedbackDraft },
  { id: 'rsvp', name: 'RSVP', createDraft: createRsvpDraft },
  { id: 'quiz', name: 'Quiz', createDraft: createQuizDraft },
  { id: 'signup', name: 'Signup', createDraft: createSignupDraft },
  {
    id: 'classSurvey',
    name: 'Class survey',
    createDraft: createClassSurveyDraft,
  },
];

export function getTemplate(templateId: string): Template {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    throw new Error(`unknown templateId=${templateId}`);
  }
  return template;
}
