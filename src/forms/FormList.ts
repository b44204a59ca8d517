import { dequal } from 'dequal';
import { hasErrorCode } from '../services/api/ApiError';
import type { AccountContext } from '../services/serviceContext';
import { runInBackground } from '../utils/logging';
import { Store, type Unsubscribe } from '../utils/Store';
import type { FormSource } from './FormCache';
import {
  createFormRef,
  FORM_REF_FORMAT,
  FORM_REF_KEY_PREFIX,
  getFormRefKey,
  pickFormSummary,
  sortFormRefs,
  type FormRef,
} from './formRef';
import type { Form } from './types';

/** How long the server caches the response count of an overview. */
export const OVERVIEW_MAX_AGE_MS = 60_000;

/** The forms that were created or imported on this device, most recent first. */
export class FormList extends Store<readonly FormRef[]> {
  private readonly formRefsById = new Map<string, FormRef>();
  private readonly seenTimesMsById = new Map<string, number>();
  private readonly removalListeners = new Set<(formId: string) => void>();

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
  ) {
    super([]);
  }

  async loadFromStorage(): Promise<void> {
    const { storage } = this.context;
    const keys = await storage.listKeys(FORM_REF_KEY_PREFIX);
    const { values } = await storage.readRecords(keys, FORM_REF_FORMAT);
    values.forEach(formRef => this.formRefsById.set(formRef.formId, formRef));
    this.publishFormRefs();
  }

  onFormRemoved(listener: (formId: string) => void): Unsubscribe {
    this.removalListeners.add(listener);
    return () => {
      this.removalListeners.delete(listener);
    };
  }

  getFormRef(formId: string): FormRef | undefined {
    return this.formRefsById.get(formId);
  }

  /** A form that is already listed keeps its row, which moves to the top. */
  addForm(form: Form): void {
    this.putFormRef({
      ...(this.getFormRef(form.formId) ?? createFormRef(form)),
      addedAtMs: Date.now(),
    });
  }

  putFormRef(formRef: FormRef): void {
    this.formRefsById.set(formRef.formId, formRef);
    this.publishFormRefs();
    const key = getFormRefKey(formRef.formId);
    runInBackground(
      'putFormRef',
      this.context.storage.writeRecord(key, FORM_REF_FORMAT, formRef),
    );
  }

  /** Leaves the cached structure, which queued submissions still need. */
  removeForm(formId: string): void {
    this.formRefsById.delete(formId);
    this.publishFormRefs();
    runInBackground(
      'removeForm',
      this.context.storage.deleteRecords([getFormRefKey(formId)]),
    );
    this.removalListeners.forEach(listener => listener(formId));
  }

  updateFromForm(form: Form, source: FormSource): void {
    this.updateFormRef(form.formId, {
      ...pickFormSummary(form),
      ...(source === 'write' && { editedAtMs: Date.now() }),
      isUnavailable: false,
    });
  }

  markResponsesSeen(formId: string, responseCount: number): void {
    this.seenTimesMsById.set(formId, Date.now());
    this.updateFormRef(formId, {
      responseCount,
      seenResponseCount: responseCount,
    });
  }

  async refreshOverview(formId: string): Promise<void> {
    const initialEditedAtMs = this.getFormRef(formId)?.editedAtMs;
    try {
      const overview = await this.context.api.sendRequest(client =>
        client.GET('/forms/{formId}/overview', {
          params: { path: { formId } },
        }),
      );
      const { modifiedAt, responseCount } = overview;
      // An edit that was saved during the request is newer than this reply.
      if (this.getFormRef(formId)?.editedAtMs === initialEditedAtMs) {
        this.updateFormRef(formId, {
          ...pickFormSummary(overview),
          ...(modifiedAt !== null && { editedAtMs: Date.parse(modifiedAt) }),
          isUnavailable: false,
        });
      }
      this.updateResponseCount(formId, responseCount);
    } catch (error) {
      if (!hasErrorCode(error, 'form_not_found')) {
        throw error;
      }
      this.updateFormRef(formId, { isUnavailable: true });
    }
  }

  private updateResponseCount(formId: string, responseCount: number): void {
    const seenCount =
      this.getFormRef(formId)?.seenResponseCount ?? responseCount;
    const seenAgeMs = Date.now() - (this.seenTimesMsById.get(formId) ?? 0);
    // The server's cached count can predate the responses that the owner just saw.
    if (responseCount < seenCount && seenAgeMs < OVERVIEW_MAX_AGE_MS) {
      return;
    }
    this.updateFormRef(formId, {
      responseCount,
      seenResponseCount: Math.min(seenCount, responseCount),
    });
  }

  /** Does nothing when `formId` is not listed, so a late reply cannot restore a removed row. */
  private updateFormRef(formId: string, changes: Partial<FormRef>): void {
    const formRef = this.getFormRef(formId);
    if (formRef && !dequal(formRef, { ...formRef, ...changes })) {
      this.putFormRef({ ...formRef, ...changes });
    }
  }

  private publishFormRefs(): void {
    this.setState(sortFormRefs(this.formRefsById.values()));
  }
}
