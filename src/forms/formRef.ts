import * as v from 'valibot';
import type { RecordFormat } from '../services/storage/recordFormat';
import { formSchema } from './formSchema';
import type { Form } from './types';

const formSummarySchema = v.pick(formSchema, [
  'formId',
  'title',
  'isQuiz',
  'responderUri',
  'publishState',
  'acceptingResponses',
]);

const formRefSchema = v.object({
  ...formSummarySchema.entries,
  /** Null until the first count arrives. */
  responseCount: v.nullable(v.number()),
  /** The count when the owner last opened Responses, or the first count. */
  seenResponseCount: v.nullable(v.number()),
  addedAtMs: v.number(),
  editedAtMs: v.nullable(v.number()),
  /** The form was deleted, or is no longer shared with this account. */
  isUnavailable: v.boolean(),
});

type FormSummary = v.InferOutput<typeof formSummarySchema>;

/** One row of the form list. */
export type FormRef = v.InferOutput<typeof formRefSchema>;

export const FORM_REF_FORMAT: RecordFormat<FormRef> = {
  version: 1,
  schema: formRefSchema,
};

export const FORM_REF_KEY_PREFIX = 'formRef/';

export function getFormRefKey(formId: string): string {
  return FORM_REF_KEY_PREFIX + formId;
}

/** Copies the fields that a FormRef shares with a form or an overview. */
export function pickFormSummary(source: FormSummary): FormSummary {
  return v.parse(formSummarySchema, source);
}

export function createFormRef(form: Form): FormRef {
  return {
    ...pickFormSummary(form),
    responseCount: null,
    seenResponseCount: null,
    addedAtMs: Date.now(),
    editedAtMs: null,
    isUnavailable: false,
  };
}

export function countNewResponses(formRef: FormRef): number {
  return (formRef.responseCount ?? 0) - (formRef.seenResponseCount ?? 0);
}

export function getDisplayTitle({ title }: Pick<FormRef, 'title'>): string {
  return title || 'Untitled form';
}

/** Sorts the most recently edited or added form first. */
export function sortFormRefs(formRefs: Iterable<FormRef>): FormRef[] {
  return [...formRefs].sort(
    (left, right) => getLastActivityMs(right) - getLastActivityMs(left),
  );
}

function getLastActivityMs({ addedAtMs, editedAtMs }: FormRef): number {
  return Math.max(addedAtMs, editedAtMs ?? 0);
}
