import { createOption } from '../../src/forms/itemDefaults';
import { FormSession } from '../../src/runner/FormSession';
import { buildForm } from './formBuilders';

export function buildRules(fields = {}) {
  return {
    isClosed: false,
    blockers: [],
    afterSectionJumps: [],
    validationRules: {},
    ...fields,
  };
}

export function buildRule(type, ruleArguments = [], message = '') {
  return { type, arguments: ruleArguments, message };
}

export function buildSectionBreak(itemId) {
  return { kind: 'section', itemId, title: itemId, description: '' };
}

/** `target` is 'next', 'restart', 'submit' or a section's item id. */
export function buildJump(target) {
  return ['next', 'restart', 'submit'].includes(target)
    ? { action: target, sectionId: null }
    : { action: 'section', sectionId: target };
}

export function buildJumpOption(value, target) {
  return { ...createOption(value), jump: buildJump(target) };
}

export function createSession(items, ruleFields = {}, formFields = {}) {
  return new FormSession({
    form: buildForm({ items, ...formFields }),
    rules: buildRules(ruleFields),
  });
}

/** Types a value, or selects each of `values`. */
export function enterAnswer(session, item, ...values) {
  for (const value of values) {
    session.getField(item).selectValue(item.question.questionId, value);
  }
}

/** Returns the submitted response, or null when it is invalid. */
export function submitSession(session) {
  return session.submitResponse(async () => {});
}
