import * as v from 'valibot';
import type { Schemas } from '../services/api/types';

/** One tap on a guest, on one phone. A guest has arrived while any of theirs is not undone. */
export type CheckIn = Schemas['CheckIn'];

export const checkInSchema = v.object({
  checkInId: v.string(),
  guestId: v.string(),
  checkedInAtMs: v.number(),
  isUndone: v.boolean(),
  isWalkIn: v.boolean(),
  responseId: v.string(),
});

/**
 * A check-in only ever gains its undo and its response id, so neither order, repetition nor any
 * clock changes the result. Returns `known` itself when `change` adds nothing.
 */
export function mergeCheckIn(
  known: CheckIn | undefined,
  change: CheckIn,
): CheckIn {
  if (!known) {
    return change;
  }
  const isUndone = known.isUndone || change.isUndone;
  const responseId = known.responseId || change.responseId;
  return isUndone === known.isUndone && responseId === known.responseId
    ? known
    : { ...known, isUndone, responseId };
}

/** Merges `changes` into `checkInsById`, and returns the check-ins that this added or changed. */
export function mergeCheckIns(
  checkInsById: Map<string, CheckIn>,
  changes: readonly CheckIn[],
): CheckIn[] {
  const changedCheckIns: CheckIn[] = [];
  for (const change of changes) {
    const known = checkInsById.get(change.checkInId);
    const merged = mergeCheckIn(known, change);
    if (merged !== known) {
      checkInsById.set(merged.checkInId, merged);
      changedCheckIns.push(merged);
    }
  }
  return changedCheckIns;
}
