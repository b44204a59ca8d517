import { v4 as createUuid } from 'uuid';
import {
  isAnswerableItem,
  type AnswerableItem,
  type Answers,
  type Form,
} from '../forms/types';
import { logError } from '../utils/logging';
import { Store } from '../utils/Store';
import { InputField } from './InputField';
import {
  buildPages,
  EMAIL_QUESTION_ID,
  getNextPageIndex,
  listItemRules,
  type Page,
} from './pages';
import type { RunnableForm } from './readiness';
import {
  restoreAnswers,
  type OmittedAnswer,
  type StoredAnswers,
} from './restoreAnswers';

export interface FilledResponse {
  localId: string;
  answers: Answers;
  /** The index of each page visited, in order. A loop repeats an index. */
  pageHistory: number[];
  email?: string;
}

interface SessionState {
  pageHistory: number[];
  status: 'editing' | 'saving' | 'saveFailed' | 'submitted';
  /** A new object after each failed validation, so that the screen scrolls to it each time. */
  firstInvalidItem: { itemId: string } | null;
}

/** One response to a form, from blank to submitted. Every change notifies its subscribers. */
export class FormSession extends Store<SessionState> {
  readonly form: Form;
  readonly pages: Page[];
  private readonly localId = createUuid();
  private readonly fields = new Map<string, InputField>();
  private restoredFields: InputField[] = [];
  private rejectedAnswers: OmittedAnswer[] = [];

  constructor(private readonly runnableForm: RunnableForm) {
    super({ pageHistory: [0], status: 'editing', firstInvalidItem: null });
    this.form = runnableForm.form;
    this.pages = buildPages(runnableForm);
  }

  getField(item: AnswerableItem): InputField {
    let field = this.fields.get(item.itemId);
    if (!field) {
      const rules = listItemRules(item, this.runnableForm.rules);
      field = new InputField(item, rules, () => this.updateState({}));
      this.fields.set(item.itemId, field);
    }
    return field;
  }

  getPageIndex(): number {
    return this.getState().pageHistory.at(-1) ?? 0;
  }

  /** Null when the current answers lead from this page to Submit. */
  getNextPageIndex(): number | null {
    return getNextPageIndex(this.pages, this.getPageIndex(), item =>
      this.getField(item).getSelectedOption(),
    );
  }

  hasInput(): boolean {
    for (const field of this.fields.values()) {
      if (field.hasInput()) {
        return true;
      }
    }
    return false;
  }

  /** True when submitting now would send no answer. */
  isResponseBlank(): boolean {
    const { answers, email } = this.buildResponse(this.listPathFields());
    return !email && Object.keys(answers).length === 0;
  }

  goToNextPage(): void {
    const nextPageIndex = this.getNextPageIndex();
    const { pageHistory } = this.getState();
    if (nextPageIndex !== null && this.validatePage(this.getPageIndex())) {
      this.showPath([...pageHistory, nextPageIndex]);
    }
  }

  goToPreviousPage(): void {
    const { pageHistory } = this.getState();
    if (pageHistory.length > 1) {
      this.showPath(pageHistory.slice(0, -1));
    }
  }

  /** Checks every page on the path, since a loop can change one that was passed. */
  validateResponse(): boolean {
    return this.listPathIndexes().every(index => this.validatePage(index));
  }

  /** Saves a valid response, at most once. Returns it if this call saved it, and otherwise null. */
  async submitResponse(
    saveResponse: (response: FilledResponse) => Promise<void>,
  ): Promise<FilledResponse | null> {
    const { status } = this.getState();
    if (
      status === 'saving' ||
      status === 'submitted' ||
      !this.validateResponse()
    ) {
      return null;
    }
    const response = this.buildResponse(this.listPathFields());
    this.updateState({ status: 'saving' });
    try {
      await saveResponse(response);
    } catch (error) {
      logError('submitResponse', error);
      this.updateState({ status: 'saveFailed' });
      return null;
    }
    this.updateState({ status: 'submitted' });
    return response;
  }

  /** Everything entered so far, abandoned branches included. */
  getDraft(): FilledResponse {
    return this.buildResponse(this.fields.values());
  }

  /** Enters stored answers, then follows their path for as long as they still lead along it. */
  restoreResponse(response: FilledResponse & StoredAnswers): void {
    const fields = this.pages.flatMap(page => this.listFields(page));
    this.rejectedAnswers = restoreAnswers(fields, response);
    this.restoredFields = fields.filter(field => field.hasInput());
    for (const pageIndex of response.pageHistory.slice(1)) {
      if (this.getNextPageIndex() !== pageIndex) {
        return;
      }
      this.goToNextPage();
    }
  }

  /** The restored values that no question of the form can take. */
  getRejectedAnswers(): readonly OmittedAnswer[] {
    return this.rejectedAnswers;
  }

  /** The restored values that submitting now would leave out, those on skipped pages included. */
  listOmittedAnswers(): OmittedAnswer[] {
    const pathFields = new Set(this.listPathFields());
    const skippedAnswers = this.restoredFields
      .filter(field => !pathFields.has(field) && field.hasInput())
      .map(field => ({
        title: field.item.title,
        values: Object.values(field.getAnswers()).flat(),
      }));
    return [...this.rejectedAnswers, ...skippedAnswers];
  }

  /** Shows the page's errors, returning to it if it has any. */
  private validatePage(pageIndex: number): boolean {
    const [invalidField] = this.listFields(this.pages[pageIndex]).filter(
      field => !field.validateAnswer(),
    );
    if (invalidField) {
      const { pageHistory } = this.getState();
      this.updateState({
        pageHistory: pageHistory.slice(
          0,
          pageHistory.lastIndexOf(pageIndex) + 1,
        ),
        firstInvalidItem: { itemId: invalidField.item.itemId },
      });
    }
    return !invalidField;
  }

  private buildResponse(fields: Iterable<InputField>): FilledResponse {
    const { pageHistory } = this.getState();
    const allAnswers: Answers = {};
    for (const field of fields) {
      Object.assign(allAnswers, field.getAnswers());
    }
    const { [EMAIL_QUESTION_ID]: emails, ...answers } = allAnswers;
    return { localId: this.localId, answers, pageHistory, email: emails?.[0] };
  }

  private listPathIndexes(): number[] {
    return [...new Set(this.getState().pageHistory)];
  }

  private listPathFields(): InputField[] {
    return this.listPathIndexes().flatMap(index =>
      this.listFields(this.pages[index]),
    );
  }

  private listFields(page: Page | undefined): InputField[] {
    return (page?.items ?? [])
      .filter(isAnswerableItem)
      .map(item => this.getField(item));
  }

  private showPath(pageHistory: number[]): void {
    this.updateState({ pageHistory, firstInvalidItem: null });
  }

  private updateState(changes: Partial<SessionState>): void {
    this.setState({ ...this.getState(), ...changes });
  }
}
