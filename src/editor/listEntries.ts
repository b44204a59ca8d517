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

export function createEntry(text = ''): ListEntry {
  const key = createLocalItemId();
  return { key, text, savedText: null, isCorrect: false, jump: null };
}

export function createSavedEntry(text: string): ListEntry {
  return { ...createEntry(text), savedText: text };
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

export function insertEntriesAfter(
  entries: readonly ListEntry[],
  key: string,
  newEntries: readonly ListEntry[],
): ListEntry[] {
  return entries.flatMap(entry =>
    entry.key === key ? [entry, ...newEntries] : [entry],
  );
}

export function moveEntry(
  entries: readonly ListEntry[],
  key: string,
  toIndex: number,
): ListEntry[] {
  const result = entries.filter(entry => entry.key !== key);
  result.splice(toIndex, 0, ...entries.filter(entry => entry.key === key));
  return result;
}

/** Unless `isMultiple`, marking one entry correct unmarks the others. */
export function toggleCorrectEntry(
  entries: readonly ListEntry[],
  key: string,
  isMultiple: boolean,
): ListEntry[] {
  const isCorrect = !entries.find(entry => entry.key === key)?.isCorrect;
  const otherEntries =
    isCorrect && !isMultiple
      ? entries.map(entry =>
          entry.isCorrect ? { ...entry, isCorrect: false } : entry,
        )
      : entries;
  return updateEntry(otherEntries, key, { isCorrect });
}
