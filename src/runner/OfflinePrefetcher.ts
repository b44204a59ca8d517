import type { FormSource } from '../forms/FormCache';
import type { Form } from '../forms/types';
import { logError, runInBackground } from '../utils/logging';
import type { FormImageCache } from './FormImageCache';
import { listBlockers } from './readiness';
import type { ResponderRulesCache } from './ResponderRulesCache';

export const EDIT_DEBOUNCE_MS = 15_000;

/** Keeps each form's responder rules and images current, so that it can be collected offline. */
export class OfflinePrefetcher {
  private readonly prefetchedBlockers = new Map<string, string>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failedForms = new Map<string, Form>();

  constructor(
    private readonly responderRules: ResponderRulesCache,
    private readonly formImages: FormImageCache,
  ) {}

  /** A run of edits causes one prefetch, unless an edit adds or removes a blocker. */
  handleStoredForm = (form: Form, source: FormSource): void => {
    const { formId } = form;
    const blockers = listBlockers(form).join();
    clearTimeout(this.timers.get(formId));
    if (
      source === 'write' &&
      this.prefetchedBlockers.get(formId) === blockers
    ) {
      this.timers.set(
        formId,
        setTimeout(() => this.prefetchForm(form), EDIT_DEBOUNCE_MS),
      );
    } else {
      this.prefetchedBlockers.set(formId, blockers);
      this.prefetchForm(form);
    }
  };

  retryFailedForms(): void {
    [...this.failedForms.values()].forEach(form => this.prefetchForm(form));
  }

  cancelTimers = (): void => {
    this.timers.forEach(timer => clearTimeout(timer));
  };

  private prefetchForm(form: Form): void {
    this.failedForms.delete(form.formId);
    runInBackground('downloadImages', this.formImages.downloadImages(form));
    this.responderRules.fetchRules(form.formId).catch(error => {
      logError('fetchRules', error);
      this.failedForms.set(form.formId, form);
    });
  }
}
