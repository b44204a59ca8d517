import * as v from 'valibot';
import type { RecordFormat } from '../services/storage/recordFormat';
import {
  DELIVERY_ERROR_CODES,
  SUBMISSION_SOURCES,
  type Submission,
} from './submission';

/** A replaced submission is overwritten with a tombstone until its key is deleted. */
type StoredSubmission = Submission | { state: 'replaced' };

export const problemSchema = v.object({
  reason: v.picklist([
    'questionRemoved',
    'questionChanged',
    'optionRemoved',
    'sectionsChanged',
    'answerRequired',
    'emailRequired',
    'emailNotCollected',
    'ruleBroken',
    'unknown',
  ]),
  questionId: v.nullable(v.string()),
  questionTitle: v.string(),
  ruleMessage: v.string(),
});

const headerEntries = {
  localId: v.string(),
  formId: v.string(),
  formTitle: v.string(),
  source: v.picklist(SUBMISSION_SOURCES),
  originalLocalId: v.optional(v.string()),
  createdAtMs: v.number(),
};

export const SUBMISSION_FORMAT: RecordFormat<StoredSubmission> = {
  version: 1,
  schema: v.variant('state', [
    v.object({ state: v.literal('replaced') }),
    v.object({ ...headerEntries, state: v.literal('sent') }),
    v.object({
      ...headerEntries,
      state: v.picklist(['queued', 'failed']),
      answers: v.record(v.string(), v.array(v.string())),
      pageHistory: v.array(v.number()),
      email: v.optional(v.string()),
      questionTitles: v.record(v.string(), v.string()),
      attemptCount: v.number(),
      nextAttemptAtMs: v.nullable(v.number()),
      lastError: v.nullable(
        v.object({
          code: v.picklist(DELIVERY_ERROR_CODES),
          problem: v.nullable(problemSchema),
        }),
      ),
    }),
  ]),
};
