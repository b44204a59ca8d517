import { applyItemDraft, createItemDraft } from '../../src/editor/itemDraft';
import { applyEntryAction } from '../../src/editor/listEntries';

export function buildDraft(item, questionChanges) {
  const draft = createItemDraft(item);
  return { ...draft, question: { ...draft.question, ...questionChanges } };
}

export function editQuestion(item, changes) {
  return applyItemDraft(item, buildDraft(item, changes));
}

/** Applies `action` to the first entry of the draft's list `listName`. */
export function editFirstEntry(item, listName, action) {
  const entries = createItemDraft(item).question[listName];
  return editQuestion(item, {
    [listName]: applyEntryAction(entries, entries[0].key, action),
  });
}
