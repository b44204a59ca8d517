import * as v from 'valibot';
import type { Schemas } from '../services/api/types';

/** One tap on a guest, on one phone. A guest has arrived while any of theirs is not undone. */
export type CheckIn = Schemas['CheckIn'];
export type CheckInsById = ReadonlyMap<string, CheckIn>;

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
 * clock changes the result. Returns `known` itself when `changes` add nothing.
 */
export function mergeCheckIns(
  known: CheckInsById,
  changes: readonly CheckIn[],
): CheckInsById {
  let merged: Map<string, CheckIn> | null = null;
  for (const change of changes) {
    const existing = (merged ?? known).get(change.checkInId);
    const updated = existing ? applyChange(existing, change) : change;
    if (updated !== existing) {
      merged ??= new Map(known);
      merged.set(change.checkInId, updated);
    }
  }
  return merged ?? known;
}

function applyChange(existing: CheckIn, change: CheckIn): CheckIn {
  const isUndone = existing.isUndone || change.isUndone;
  const responseId = existing.responseId || change.responseId;
  return isUndone === existing.isUndone && responseId === existing.responseId
    ? existing
    : { ...existing, isUndone, responseId };
}
