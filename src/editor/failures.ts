import { dequal } from 'dequal';
import type { FormDraft, Item, Question } from '../forms/types';
import { applyEdit } from './applyEdit';
import { findItem, getTargetId, getWrittenFields, type Edit } from './edits';
import { hasGrading } from './grading';
import { hasJumpTo } from './jumps';

export interface Failure {
  /** The edit that failed, then those that were dropped with it. Retry queues them again. */
  edits: readonly Edit[];
  error: unknown;
}

/**
 * Returns `failedEdit`, then each of `laterEdits` that depends on it, directly or not.
 * `confirmedForm` holds none of them.
 */
export function listDroppedEdits(
  confirmedForm: FormDraft | null,
  failedEdit: Edit,
  laterEdits: readonly Edit[],
): Edit[] {
  const items = confirmedForm?.items ?? [];
  const droppedEdits = [failedEdit];
  for (const edit of laterEdits) {
    if (droppedEdits.some(droppedEdit => dependsOn(edit, droppedEdit, items))) {
      droppedEdits.push(edit);
    }
  }
  return droppedEdits;
}

function dependsOn(
  edit: Edit,
  earlierEdit: Edit,
  confirmedItems: readonly Item[],
): boolean {
  if (getTargetId(edit) === getTargetId(earlierEdit)) {
    return true;
  }
  const { question } = getWrittenFields(edit);
  if (!question) {
    return false;
  }
  // `question` either uses what `earlierEdit` adds, or lacks what it removes from the saved one.
  const savedItem = findItem(confirmedItems, getTargetId(edit));
  return (
    affectsQuestion(earlierEdit, question) ||
    (savedItem?.kind === 'question' &&
      affectsQuestion(earlierEdit, savedItem.question))
  );
}

/** Returns true when `edit` adds or removes a jump target or the quiz that `question` needs. */
function affectsQuestion(edit: Edit, question: Question): boolean {
  if (edit.type === 'createItem' || edit.type === 'deleteItem') {
    return hasJumpTo(question, getTargetId(edit));
  }
  return (
    edit.type === 'updateSettings' &&
    'isQuiz' in edit.changes &&
    hasGrading(question)
  );
}

/** Removes from `failure` what the later `edit` sets, so that Retry cannot overwrite it. */
export function removeSupersededChanges(failure: Failure, edit: Edit): Failure {
  const edits = failure.edits.flatMap(failedEdit =>
    failedEdit.type === edit.type &&
    getTargetId(failedEdit) === getTargetId(edit)
      ? listRemainingEdits(failedEdit, edit)
      : [failedEdit],
  );
  return dequal(edits, failure.edits) ? failure : { ...failure, edits };
}

/** Returns `failedEdit` without the fields that `edit` sets, or nothing when no field remains. */
function listRemainingEdits(failedEdit: Edit, edit: Edit): Edit[] {
  if (!('changes' in failedEdit && 'changes' in edit)) {
    return [];
  }
  const remainingEntries = Object.entries(failedEdit.changes).filter(
    ([name]) => !(name in edit.changes),
  );
  return remainingEntries.length > 0
    ? [{ ...failedEdit, changes: Object.fromEntries(remainingEntries) }]
    : [];
}

export function removeFailedEdit(failure: Failure, edit: Edit): Failure {
  return failure.edits.includes(edit)
    ? { ...failure, edits: failure.edits.filter(other => other !== edit) }
    : failure;
}

/** Returns false once retrying `failure` would leave `form` as it is. */
export function isRetryable(failure: Failure, form: FormDraft): boolean {
  return !dequal(failure.edits.reduce(applyEdit, form), form);
}

export function findFailure(
  failures: readonly Failure[],
  targetId: string,
): Failure | undefined {
  return failures.find(failure =>
    failure.edits.some(edit => getTargetId(edit) === targetId),
  );
}
