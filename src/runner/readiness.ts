import { isAnswerableItem, type Form } from '../forms/types';
import type { ResponderRules } from './responderRules';

/** All that the runner needs to collect responses to a form. */
export interface RunnableForm {
  form: Form;
  rules: ResponderRules;
}

/** A reason why Google would not record a response collected here. */
export type Blocker =
  | ResponderRules['blockers'][number]
  | 'unknownQuestion'
  | 'noQuestions'
  | 'closed';

/** Without `rules`, lists the blockers that the form's structure shows. */
export function listBlockers(form: Form, rules?: ResponderRules): Blocker[] {
  const blockers = new Set<Blocker>(rules?.blockers);
  if (form.emailCollection === 'verified') {
    blockers.add('verifiedEmail');
  }
  for (const item of form.items) {
    if (item.kind === 'unsupported' && item.questionId !== null) {
      blockers.add(
        item.unsupportedType === 'fileUpload'
          ? 'fileUpload'
          : 'unknownQuestion',
      );
    }
  }
  if (form.emailCollection === 'off' && !form.items.some(isAnswerableItem)) {
    blockers.add('noQuestions');
  }
  // The Forms API does not report whether a legacy form is open.
  const isKnownClosed =
    form.publishState !== 'legacy' && !form.acceptingResponses;
  if (isKnownClosed || rules?.isClosed) {
    blockers.add('closed');
  }
  return [...blockers];
}
