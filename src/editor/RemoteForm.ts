import type { FormServices } from '../forms/startFormServices';
import type { Form } from '../forms/types';
import type { AccountContext } from '../services/serviceContext';
import { applyEdit } from './applyEdit';
import { getTargetId, type Edit } from './edits';
import { encodeEdit } from './encodeEdit';
import { isSameContent, isSameItem, reuseItems } from './formContent';
import { IdMap } from './IdMap';
import type { ImageUploader } from './ImageUploader';
import { isOutcomeUnknown } from './writeOutcome';

export type ReadResult =
  | { status: 'unchanged' }
  /** Google applied `edit`, although its reply never arrived. */
  | { status: 'editApplied'; edit: Edit }
  | { status: 'changedElsewhere' };

export type EditorContext = AccountContext &
  FormServices & { imageUploader: ImageUploader };

/** One form as Google last confirmed it. The caller runs one read or write at a time. */
export class RemoteForm {
  /** Holds the Editor's ids. Fetches by other screens never advance it. */
  private confirmedForm: Form | null;
  private ids = new IdMap();
  /** Sent at the confirmed revision with an unknown outcome. Google can apply at most one. */
  private unconfirmedEdits: Edit[] = [];

  constructor(
    private readonly formId: string,
    private readonly context: EditorContext,
  ) {
    this.confirmedForm = context.formCache.getState().get(formId) ?? null;
  }

  getForm(): Form | null {
    return this.confirmedForm;
  }

  async loadFromCache(): Promise<void> {
    this.confirmedForm ??= await this.context.formCache.loadForm(this.formId);
  }

  async readForm(): Promise<ReadResult> {
    const receivedForm = await this.context.formCache.fetchForm(this.formId);
    const previousForm = this.confirmedForm ?? receivedForm;
    if (receivedForm.revisionId !== previousForm.revisionId) {
      for (const edit of this.unconfirmedEdits.splice(0)) {
        const ids = this.assignIds(previousForm, edit, receivedForm);
        const form = ids.decodeForm(receivedForm);
        if (isSameContent(applyEdit(previousForm, edit), form)) {
          this.ids = ids;
          this.confirmedForm = form;
          return { status: 'editApplied', edit };
        }
      }
    }
    this.confirmedForm = this.ids.decodeForm(receivedForm);
    const isUnchanged = isSameContent(previousForm, this.confirmedForm);
    return { status: isUnchanged ? 'unchanged' : 'changedElsewhere' };
  }

  async sendEdit(edit: Edit): Promise<void> {
    const previousForm = this.confirmedForm;
    if (!previousForm) {
      throw new Error(`formId=${this.formId} is not loaded`);
    }
    const receivedForm = await this.postEdit(previousForm, edit);
    if (!receivedForm) {
      return;
    }
    this.unconfirmedEdits = [];
    this.ids = this.assignIds(previousForm, edit, receivedForm);
    const form = this.ids.decodeForm(receivedForm);
    // Each reply can renew every image address, which would reload every image on screen.
    const items = reuseItems(
      previousForm.items,
      form.items,
      (previousItem, item) =>
        item.itemId !== getTargetId(edit) && isSameItem(previousItem, item),
    );
    this.confirmedForm = { ...form, items };
    this.storeInCache(receivedForm);
  }

  /** Returns null, without a request, when `edit` changes nothing in `form`. */
  private async postEdit(form: Form, edit: Edit): Promise<Form | null> {
    const { api, imageUploader } = this.context;
    const edits = await Promise.all(
      encodeEdit(form, edit, this.ids).map(apiEdit =>
        imageUploader.uploadEditImage(apiEdit),
      ),
    );
    if (edits.length === 0) {
      return null;
    }
    try {
      return await api.sendRequest(client =>
        client.POST('/forms/{formId}/batchUpdate', {
          params: { path: { formId: this.formId } },
          body: { revisionId: form.revisionId, edits },
        }),
      );
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        this.unconfirmedEdits.push(edit);
      }
      throw error;
    }
  }

  private assignIds(previousForm: Form, edit: Edit, receivedForm: Form): IdMap {
    const expectedForm = applyEdit(previousForm, edit);
    return this.ids.withAssignedIds(previousForm, expectedForm, receivedForm);
  }

  /** Keeps the cached publish state, which a concurrent request may have changed. */
  private storeInCache(form: Form): void {
    const { formCache } = this.context;
    const { publishState, acceptingResponses } =
      formCache.getState().get(this.formId) ?? form;
    formCache.storeForm({ ...form, publishState, acceptingResponses }, 'write');
  }
}
