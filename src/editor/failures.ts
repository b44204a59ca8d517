import { dequal } from 'dequal';
import type { FormDraft } from '../forms/types';
import { applyEdit } from './applyEdit';
import { getTargetId, getWrittenFields, type Edit } from './edits';
import { hasGrading } from './grading';
import { hasJumpTo } from './jumps';

export interface Failure {
  /** The edit that failed, then those that were dropped with it. Retry queues them again. */
  edits: readonly Edit[];
  error: unknown;
}

/** Returns `failedEdit`, then each of `laterEdits` that depends on it, directly or not. */
export function listDroppedEdits(
  failedEdit: Edit,
  laterEdits: readonly Edit[],
): Edit[] {
  const droppedEdits = [failedEdit];
  for (const edit of laterEdits) {
    if (droppedEdits.some(droppedEdit => dependsOn(edit, droppedEdit))) {
      droppedEdits.push(edit);
    }
  }
  return droppedEdits;
}

function dependsOn(edit: Edit, earlierEdit: Edit): boolean {
  if (getTargetId(edit) === getTargetId(earlierEdit)) {
    return true;
  }
  const { question } = getWrittenFields(edit);
  if (!question) {
    return false;
  }
  if (earlierEdit.type === 'createItem') {
    return hasJumpTo(question, earlierEdit.item.itemId);
  }
  return (
    earlierEdit.type === 'updateSettings' &&
    earlierEdit.changes.isQuiz === true &&
    hasGrading(question)
  );
}

/** Returns true when `edit` sets everything that `failedEdit` would have set. */
export function supersedesEdit(edit: Edit, failedEdit: Edit): boolean {
  const listFieldNames = (candidate: Edit): string[] =>
    'changes' in candidate ? Object.keys(candidate.changes) : [];
  return (
    edit.type === failedEdit.type &&
    getTargetId(edit) === getTargetId(failedEdit) &&
    listFieldNames(failedEdit).every(name =>
      listFieldNames(edit).includes(name),
    )
  );
}

export function removeFailedEdits(
  failures: readonly Failure[],
  isRemoved: (edit: Edit) => boolean,
): Failure[] {
  return failures.map(failure =>
    failure.edits.some(isRemoved)
      ? { ...failure, edits: failure.edits.filter(edit => !isRemoved(edit)) }
      : failure,
  );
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
