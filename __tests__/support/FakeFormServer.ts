import { createDeferred } from './deferred';
import { buildErrorResponse } from './FakeApi';

export const READ_ROUTE = 'GET /forms/{formId}';
export const WRITE_ROUTE = 'POST /forms/{formId}/batchUpdate';
export const PUBLISH_ROUTE = 'PUT /forms/{formId}/publishState';

/** Serves one form on `api`. It checks revisions and assigns ids, as the real server does. */
export class FakeFormServer {
  responses = [];
  private idCount = 0;

  constructor(
    private readonly api,
    public form,
  ) {
    api.setHandler(READ_ROUTE, () => this.form);
    api.setHandler(WRITE_ROUTE, this.handleWrite);
    api.setHandler(PUBLISH_ROUTE, ({ body }) => {
      const publishFields = { ...body, publishState: 'published' };
      this.form = { ...this.form, ...publishFields };
      return publishFields;
    });
    api.setHandler('GET /forms/{formId}/responses', () => ({
      responses: this.responses,
      hasMore: false,
    }));
  }

  /** Changes the form and its revision, as an edit in the web editor would. */
  editForm(fields) {
    this.form = { ...this.form, ...fields, revisionId: this.createId() };
  }

  listTitles() {
    return this.form.items.map(item => item.title);
  }

  /** Returns the edits of each write request. */
  listBatches() {
    return this.api.listRequests(WRITE_ROUTE).map(({ body }) => body.edits);
  }

  /** Delays the next write until the returned function is called, with an error code to fail it. */
  holdNextWrite() {
    const { promise, resolve } = createDeferred();
    this.api.setHandler(
      WRITE_ROUTE,
      async request => {
        const code = await promise;
        return code ? buildErrorResponse(code) : this.handleWrite(request);
      },
      { count: 1 },
    );
    return resolve;
  }

  /** Applies the next write, then answers with what `buildReply` returns. */
  loseNextReply(buildReply = () => buildErrorResponse('provider_unavailable')) {
    this.api.setHandler(
      WRITE_ROUTE,
      request => {
        this.handleWrite(request);
        return buildReply();
      },
      { count: 1 },
    );
  }

  handleWrite = ({ body }) => {
    if (body.revisionId !== this.form.revisionId) {
      return buildErrorResponse('revision_conflict');
    }
    body.edits.forEach(edit => this.editForm(this.getChangedFields(edit)));
    return this.form;
  };

  private getChangedFields({ type, ...edit }) {
    const { items } = this.form;
    switch (type) {
      case 'createItem':
        return {
          items: items.toSpliced(
            edit.index,
            0,
            this.assignIds(edit.item, true),
          ),
        };
      case 'updateItem': {
        const isNew = edit.updatedItem.kind !== edit.previousItem.kind;
        return {
          items: items.with(
            edit.index,
            this.assignIds(edit.updatedItem, isNew),
          ),
        };
      }
      case 'moveItem':
        return {
          items: items
            .toSpliced(edit.fromIndex, 1)
            .toSpliced(edit.toIndex, 0, items[edit.fromIndex]),
        };
      case 'deleteItem':
        return { items: items.toSpliced(edit.index, 1) };
      default:
        return edit;
    }
  }

  private assignIds(receivedItem, isNew) {
    const item = JSON.parse(JSON.stringify(receivedItem));
    const questions = item.question?.gridRows ?? [item.question];
    for (const question of questions.filter(Boolean)) {
      if (isNew || question.questionId === '') {
        question.questionId = this.createId();
      }
    }
    return isNew ? { ...item, itemId: this.createId() } : item;
  }

  private createId() {
    this.idCount += 1;
    return `google-${this.idCount}`;
  }
}
