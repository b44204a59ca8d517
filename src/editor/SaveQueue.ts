import type { Form } from '../forms/types';
import { hasErrorCode } from '../services/api/ApiError';
import { runInBackground } from '../utils/logging';
import { Store } from '../utils/Store';
import { applyEdit } from './applyEdit';
import type { Edit } from './edits';
import {
  isRetryable,
  listDroppedEdits,
  removeFailedEdit,
  removeSupersededChanges,
  type Failure,
} from './failures';
import { reuseItems } from './formContent';
import type { ReadResult, RemoteForm } from './RemoteForm';
import { isOutcomeUnknown } from './writeOutcome';

interface SaveQueueState {
  /** The confirmed form with the pending edits applied. */
  form: Form | null;
  /** The first one is being sent. */
  pendingEdits: readonly Edit[];
  failures: readonly Failure[];
  /** Null unless the last read failed. */
  readError: unknown;
}

interface SaveQueueListener {
  onFailure(failure: Failure): void;
  /** The form was reloaded. `hasDroppedEdits` is true when unsaved edits were discarded. */
  onChangedElsewhere(hasDroppedEdits: boolean): void;
}

/** Sends the edits of one form one at a time, each at the revision that the previous one returned. */
export class SaveQueue extends Store<SaveQueueState> {
  private isProcessing = false;
  private isReadRequested = false;

  constructor(
    private readonly remoteForm: RemoteForm,
    private readonly listener: SaveQueueListener,
  ) {
    super({
      form: remoteForm.getForm(),
      pendingEdits: [],
      failures: [],
      readError: null,
    });
  }

  /** Reads the form before the next edit is sent. */
  requestRead = (): void => {
    this.isReadRequested = true;
    runInBackground('processQueue', this.processQueue());
  };

  enqueueEdit(edit: Edit): void {
    const { pendingEdits, failures } = this.getState();
    this.updateState({
      pendingEdits: [...pendingEdits, edit],
      failures: failures.map(failure => removeSupersededChanges(failure, edit)),
    });
    runInBackground('processQueue', this.processQueue());
  }

  removeFailure = (failure: Failure): void => {
    const { failures } = this.getState();
    this.updateState({ failures: failures.filter(other => other !== failure) });
  };

  discardEdits(): void {
    this.updateState({ pendingEdits: [], failures: [] });
  }

  private async processQueue(): Promise<void> {
    if (this.isProcessing) {
      return;
    }
    this.isProcessing = true;
    try {
      while (this.isReadRequested || this.getState().pendingEdits.length > 0) {
        const [edit] = this.getState().pendingEdits;
        await (edit && !this.isReadRequested
          ? this.saveEdit(edit)
          : this.readForm());
      }
    } finally {
      this.isProcessing = false;
    }
  }

  /** Leaves `edit` pending when it is safe to send in the next iteration. */
  private async saveEdit(edit: Edit): Promise<void> {
    // After a failed read the revision may be stale, or an earlier edit unconfirmed.
    if (this.getState().readError) {
      if ((await this.readForm()) === 'failed') {
        this.failEdit(edit, this.getState().readError);
      }
      return;
    }
    try {
      await this.remoteForm.sendEdit(edit);
      this.confirmEdit(edit);
    } catch (error) {
      await this.handleWriteError(edit, error);
    }
  }

  private async handleWriteError(edit: Edit, error: unknown): Promise<void> {
    const isConflict = hasErrorCode(error, 'revision_conflict');
    if (!isConflict && !isOutcomeUnknown(error)) {
      this.failEdit(edit, error);
      return;
    }
    const status = await this.readForm();
    if (status === 'unchanged' && isConflict) {
      this.handleChangeElsewhere();
    } else if (status === 'unchanged' || status === 'failed') {
      this.failEdit(edit, error);
    }
  }

  private async readForm(): Promise<ReadResult['status'] | 'failed'> {
    this.isReadRequested = false;
    let result: ReadResult;
    try {
      await this.remoteForm.loadFromCache();
      this.updateState({ readError: null });
      result = await this.remoteForm.readForm();
    } catch (readError) {
      this.updateState({ readError });
      return 'failed';
    }
    if (result.status === 'editApplied') {
      this.confirmEdit(result.edit);
    } else if (result.status === 'changedElsewhere') {
      this.handleChangeElsewhere();
    } else {
      this.updateState({});
    }
    return result.status;
  }

  private confirmEdit(edit: Edit): void {
    const { pendingEdits, failures } = this.getState();
    this.updateState({
      pendingEdits: pendingEdits.filter(other => other !== edit),
      failures: failures.map(failure => removeFailedEdit(failure, edit)),
    });
  }

  private failEdit(edit: Edit, error: unknown): void {
    const { pendingEdits, failures } = this.getState();
    const [firstEdit, ...laterEdits] = pendingEdits;
    // Signing out discards the edits while one is in flight.
    if (firstEdit !== edit) {
      return;
    }
    const edits = listDroppedEdits(this.remoteForm.getForm(), edit, laterEdits);
    const failure = { edits, error };
    this.updateState({
      pendingEdits: laterEdits.filter(other => !failure.edits.includes(other)),
      failures: [...failures, failure],
    });
    this.listener.onFailure(failure);
  }

  private handleChangeElsewhere(): void {
    const { pendingEdits, failures } = this.getState();
    this.discardEdits();
    this.listener.onChangedElsewhere(pendingEdits.length + failures.length > 0);
  }

  /** Applies `changes`, and derives `form` again. */
  private updateState(changes: Partial<Omit<SaveQueueState, 'form'>>): void {
    const state = { ...this.getState(), ...changes };
    const confirmedForm = this.remoteForm.getForm();
    if (!confirmedForm) {
      this.setState(state);
      return;
    }
    const form = state.pendingEdits.reduce(applyEdit, confirmedForm);
    this.setState({
      ...state,
      form: { ...form, items: reuseItems(state.form?.items ?? [], form.items) },
      failures: state.failures.filter(failure => isRetryable(failure, form)),
    });
  }
}
