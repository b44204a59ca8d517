import { createLocalItemId } from '../forms/itemDefaults';
import type { Jump } from '../forms/types';

/** An option, grid row, grid column or accepted answer, as it is being typed. */
export interface ListEntry {
  /** Constant while the entry is renamed or moved. For a grid row, it is the question id. */
  key: string;
  text: string;
  /** The text that Google holds, or null for a new entry. */
  savedText: string | null;
  isCorrect: boolean;
  jump: Jump | null;
}

export type EntryAction =
  /** Each of `nextTexts`, the later lines of a paste, becomes an entry. */
  | { type: 'setText'; text: string; nextTexts: string[] }
  /** The return key, which adds a blank entry below. */
  | { type: 'submit' }
  | { type: 'remove' }
  | { type: 'move'; offset: number }
  /** With `isExclusive`, marking an entry correct unmarks the others. */
  | { type: 'toggleCorrect'; isExclusive: boolean };

export function createEntry(text = ''): ListEntry {
  const key = createLocalItemId();
  return { key, text, savedText: null, isCorrect: false, jump: null };
}

export function createSavedEntry(text: string, index: number): ListEntry {
  const key = `saved-${index}`;
  return { key, text, savedText: text, isCorrect: false, jump: null };
}

/** Drops blank entries and trims typed ones. Saved text stays exact, because answers match on it. */
export function cleanEntries(entries: readonly ListEntry[]): ListEntry[] {
  return entries
    .filter(entry => entry.text.trim() !== '')
    .map(entry =>
      entry.text === entry.savedText
        ? entry
        : { ...entry, text: entry.text.trim() },
    );
}

export function updateEntry(
  entries: readonly ListEntry[],
  key: string,
  changes: Partial<ListEntry>,
): ListEntry[] {
  return entries.map(entry =>
    entry.key === key ? { ...entry, ...changes } : entry,
  );
}

export function applyEntryAction(
  entries: readonly ListEntry[],
  key: string,
  action: EntryAction,
): ListEntry[] {
  const index = entries.findIndex(entry => entry.key === key);
  const entry = entries[index];
  const result = [...entries];
  if (!entry) {
    return result;
  }
  switch (action.type) {
    case 'setText':
      return [
        ...entries.slice(0, index),
        { ...entry, text: action.text },
        ...action.nextTexts.map(text => createEntry(text)),
        ...entries.slice(index + 1),
      ];
    case 'submit':
      result.splice(index + 1, 0, createEntry());
      return result;
    case 'remove':
      result.splice(index, 1);
      return result;
    case 'move':
      result.splice(index, 1);
      result.splice(Math.max(index + action.offset, 0), 0, entry);
      return result;
    case 'toggleCorrect': {
      const isCorrect = !entry.isCorrect;
      const otherEntries =
        isCorrect && action.isExclusive ? result.map(markIncorrect) : result;
      return updateEntry(otherEntries, key, { isCorrect });
    }
  }
}

function markIncorrect(entry: ListEntry): ListEntry {
  return entry.isCorrect ? { ...entry, isCorrect: false } : entry;
}
