import type { FormDraft } from '../forms/types';
import { Store } from '../utils/Store';
import type { Edit } from './edits';
import { invertEdit } from './invertEdit';

const MAX_ENTRY_COUNT = 100;

interface UndoEntry {
  edit: Edit;
  inverseEdits: readonly Edit[];
  timeMs: number;
}

/** The edits that can be undone, oldest first. */
export class UndoHistory extends Store<readonly UndoEntry[]> {
  constructor() {
    super([]);
  }

  /** `form` does not hold `edit` yet. An edit without an inverse ends the history. */
  recordEdit(form: FormDraft, edit: Edit): void {
    const inverseEdits = invertEdit(form, edit);
    const entry = { edit, inverseEdits, timeMs: Date.now() };
    const entries = [...this.getState(), entry];
    this.setState(
      inverseEdits.length > 0 ? entries.slice(-MAX_ENTRY_COUNT) : [],
    );
  }

  getLastEntry(): UndoEntry | undefined {
    return this.getState().at(-1);
  }

  removeEdits(edits: readonly Edit[]): void {
    this.setState(this.getState().filter(({ edit }) => !edits.includes(edit)));
  }

  clearEntries(): void {
    this.setState([]);
  }
}
