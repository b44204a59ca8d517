import type { Schemas } from '../services/api/types';

export type FormResponse = Schemas['FormResponse'];

/** Every response of a form, as of one complete load. */
export interface ResponseSnapshot {
  /** Oldest first. */
  responses: readonly FormResponse[];
  cursor: string;
  /** The next load replaces every response submitted after this time. */
  cutoff: string;
  /** The result of `serializeAnswerKey` when the load started. */
  answerKey: string;
  updatedAtMs: number;
}
