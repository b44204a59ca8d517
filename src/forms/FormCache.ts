import { replaceEqualDeep } from '@tanstack/react-query';
import type { AccountContext } from '../services/serviceContext';
import type { RecordFormat } from '../services/storage/recordFormat';
import { runInBackground } from '../utils/logging';
import { Store, type Unsubscribe } from '../utils/Store';
import { formSchema } from './formSchema';
import type { Form } from './types';

export const FORM_FORMAT: RecordFormat<Form> = {
  version: 1,
  schema: formSchema,
};

export function getFormKey(formId: string): string {
  return `form/${formId}`;
}

/** `fetch` is a read from the server, and `write` the reply to one of our own changes. */
export type FormSource = 'fetch' | 'write';
type FormListener = (form: Form, source: FormSource) => void;

/** The last structure that the server returned for each form, by form id. */
export class FormCache extends Store<ReadonlyMap<string, Form>> {
  private readonly formListeners = new Set<FormListener>();
  private readonly writeCounts = new Map<string, number>();

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
  ) {
    super(new Map());
  }

  onFormStored(listener: FormListener): Unsubscribe {
    this.formListeners.add(listener);
    return () => {
      this.formListeners.delete(listener);
    };
  }

  /** Returns the form from memory or storage, without a request. */
  async loadForm(formId: string): Promise<Form | null> {
    if (!this.getState().has(formId)) {
      const form = await this.context.storage.readRecord(
        getFormKey(formId),
        FORM_FORMAT,
      );
      // A fetch that finished during the read is newer.
      if (form && !this.getState().has(formId)) {
        this.setState(new Map(this.getState()).set(formId, form));
      }
    }
    return this.getState().get(formId) ?? null;
  }

  async fetchForm(formId: string): Promise<Form> {
    const initialWriteCount = this.writeCounts.get(formId);
    const form = await this.context.api.sendRequest(client =>
      client.GET('/forms/{formId}', { params: { path: { formId } } }),
    );
    // A write that finished during the request may be newer than this reply.
    if (this.writeCounts.get(formId) === initialWriteCount) {
      this.storeForm(form, 'fetch');
    }
    return this.getState().get(formId) ?? form;
  }

  /** Keeps the identity of every part of `receivedForm` that equals the cached one. */
  storeForm(receivedForm: Form, source: FormSource): void {
    const { formId } = receivedForm;
    if (source === 'write') {
      this.writeCounts.set(formId, (this.writeCounts.get(formId) ?? 0) + 1);
    }
    const form = replaceEqualDeep(this.getState().get(formId), receivedForm);
    this.setState(new Map(this.getState()).set(formId, form));
    runInBackground(
      'storeForm',
      this.context.storage.writeRecord(getFormKey(formId), FORM_FORMAT, form),
    );
    this.formListeners.forEach(listener => listener(form, source));
  }
}
