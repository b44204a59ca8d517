import { dequal } from 'dequal';
import type { Toast } from '../services/ToastStore';
import { logError } from '../utils/logging';
import {
  WritableStore,
  type ReadableStore,
  type Unsubscribe,
} from '../utils/Store';
import { applyEdit } from './applyEdit';
import {
  CONFLICT_MESSAGE,
  describeDeletion,
  describeFailure,
} from './editorMessages';
import { findItem, getTargetId, type Edit } from './edits';
import type { Failure } from './failures';
import { detachesAnswers } from './losses';
import { RemoteForm, type EditorContext } from './RemoteForm';
import { SaveQueue } from './SaveQueue';
import { UndoHistory } from './UndoHistory';

// Nobody loads, fills in and submits a form this soon after a question was added to it.
const MIN_ANSWER_DELAY_MS = 15_000;

/** Everything that the Editor does with one form. It outlives the screen, so queued edits finish. */
export class EditorSession {
  readonly queue: SaveQueue;
  readonly history = new UndoHistory();
  /** True from a conflict until the user dismisses it or makes another edit. */
  readonly hasConflict = new WritableStore(false);
  /** Set by the screen. While it is false, a toast stands in for the screen's own messages. */
  isScreenFocused = false;
  private openDraftCount = 0;

  constructor(
    readonly formId: string,
    private readonly context: EditorContext,
  ) {
    this.queue = new SaveQueue(new RemoteForm(formId, context), {
      onFailure: failure => this.handleFailure(failure),
      onChangedElsewhere: hasDroppedEdits =>
        this.handleChangeElsewhere(hasDroppedEdits),
    });
  }

  submitEdit = (edit: Edit): void => {
    const { form } = this.queue.getState();
    if (!form || dequal(applyEdit(form, edit), form)) {
      return;
    }
    this.hasConflict.setState(false);
    this.history.recordEdit(form, edit);
    if (edit.type === 'createItem' && edit.imageSourceItemId) {
      // Renews the image URI from which Google fetches the copy.
      this.queue.requestRead();
    }
    this.queue.enqueueEdit(edit);

    const item = findItem(form.items, getTargetId(edit));
    if (item && edit.type === 'deleteItem') {
      this.showUndoToast(describeDeletion(item, form.items));
    }
  };

  /** Registers an open sheet or field. A reload under one is a conflict, as under a pending edit. */
  registerOpenDraft(): Unsubscribe {
    this.openDraftCount += 1;
    return () => {
      this.openDraftCount -= 1;
    };
  }

  undoLastEdit = (): void => {
    const entry = this.history.getLastEntry();
    if (entry) {
      this.history.removeEdits([entry.edit]);
      entry.inverseEdits.forEach(edit => this.queue.enqueueEdit(edit));
    }
  };

  /** Returns true when undoing would remove a question or grid row that could have answers. */
  isUndoDetachingAnswers(): boolean {
    const { form } = this.queue.getState();
    const entry = this.history.getLastEntry();
    if (!form || !entry || Date.now() - entry.timeMs < MIN_ANSWER_DELAY_MS) {
      return false;
    }
    const itemId = getTargetId(entry.edit);
    const undoneForm = entry.inverseEdits.reduce(applyEdit, form);
    return detachesAnswers(
      findItem(form.items, itemId),
      findItem(undoneForm.items, itemId),
    );
  }

  retryFailure = (failure: Failure): void => {
    this.queue.removeFailure(failure);
    failure.edits.forEach(this.submitEdit);
  };

  private showUndoToast(message: string): void {
    const entry = this.history.getLastEntry();
    const action = entry && { label: 'Undo', onPress: this.undoLastEdit };
    this.showToastWhile(
      { message, action },
      this.history,
      entries => entries.at(-1) === entry,
    );
  }

  private handleFailure(failure: Failure): void {
    logError('saveEdit', failure.error);
    this.history.removeEdits(failure.edits);
    const items = this.queue.getState().form?.items ?? [];
    const action = this.isScreenFocused
      ? undefined
      : { label: 'Retry', onPress: () => this.retryFailure(failure) };
    this.showToastWhile(
      { message: describeFailure(failure, items), isError: true, action },
      this.queue,
      ({ failures }) => failures.includes(failure),
    );
  }

  /** Shows `toast` only as long as `isRelevant` holds for the state of `store`. */
  private showToastWhile<State>(
    toast: Toast,
    store: ReadableStore<State>,
    isRelevant: (state: State) => boolean,
  ): void {
    const { toasts } = this.context;
    if (!isRelevant(store.getState())) {
      return;
    }
    toasts.showToast(toast);
    const unsubscribe = store.subscribe(() => {
      if (toasts.getState() !== toast) {
        unsubscribe();
      } else if (!isRelevant(store.getState())) {
        toasts.dismissToast();
      }
    });
  }

  private handleChangeElsewhere(hasDroppedEdits: boolean): void {
    this.history.clearEntries();
    if (!hasDroppedEdits && this.openDraftCount === 0) {
      return;
    }
    this.hasConflict.setState(true);
    if (!this.isScreenFocused) {
      this.context.toasts.showToast({
        message: `${CONFLICT_MESSAGE}. Your last change wasn’t saved.`,
        isError: true,
      });
    }
  }
}
