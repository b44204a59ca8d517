import { dequal } from 'dequal';
import {
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  buildCreateEdit,
  buildUpdateEdit,
  findItem,
  type Edit,
} from '../../editor/edits';
import { applyEdit } from '../../editor/applyEdit';
import { buildDuplicateEdit } from '../../editor/itemCopies';
import {
  applyItemDraft,
  createItemDraft,
  getDraftErrors,
  type ItemDraft,
} from '../../editor/itemDraft';
import {
  listDeletionLosses,
  listUpdateLosses,
  type Loss,
} from '../../editor/losses';
import type { FormDraft, Item } from '../../forms/types';
import type { FieldErrors } from '../../forms/validation';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useResponseCheck } from '../../hooks/useResponseCheck';
import { useServices } from '../../hooks/useServices';
import { buildDeletePrompt, buildSavePrompt, DISCARD_PROMPT } from './prompts';
import { useConfirmation, type Prompt } from './useConfirmation';

export interface OpenedItem {
  /** The item as it was when its sheet opened. */
  item: Item;
  index: number;
  isNew: boolean;
}

export interface ItemEditorOptions extends OpenedItem {
  form: FormDraft;
  isOpen: boolean;
  onEdit: (edit: Edit) => void;
  onClose: () => void;
}

interface ItemEditor {
  draft: ItemDraft;
  setDraft: Dispatch<SetStateAction<ItemDraft>>;
  errors: FieldErrors;
  /** True while an invalid field blocks a save that the user has asked for. */
  isSaveBlocked: boolean;
  isCheckingResponses: boolean;
  confirmationSheet: ReactNode;
  saveItem: () => void;
  duplicateItem: () => void;
  deleteItem: () => void;
  requestClose: () => void;
}

/** The draft of an item's sheet, and the actions that end it. */
export function useItemEditor({
  item,
  index,
  isNew,
  form,
  isOpen,
  onEdit,
  onClose,
}: ItemEditorOptions): ItemEditor {
  const session = useContext(EditorSessionContext);
  const { responderRules } = useServices();
  const checkMayHaveResponses = useResponseCheck(session?.formId);
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const [draft, setDraft] = useState(() => createItemDraft(item));
  const [hasRequestedSave, setHasRequestedSave] = useState(false);
  const [isCheckingResponses, setIsCheckingResponses] = useState(false);

  // Missing while the item is new, and when its creation fails while the sheet is open.
  const currentItem = findItem(form.items, item.itemId);
  const updatedItem = applyItemDraft(item, draft);
  const changedFieldErrors = getDraftErrors(item, draft, { isSaved: true });
  const allErrors =
    isNew || !session
      ? getDraftErrors(item, draft, { isSaved: false })
      : changedFieldErrors;
  const isValid = Object.keys(allErrors).length === 0;

  // Ignores a second tap, and an action that finishes after the sheet was closed.
  const submitEdits = useLatestCallback((edits: Edit[]) => {
    if (isOpen) {
      edits.forEach(edit => onEdit(edit));
      onClose();
    }
  });

  async function confirmLosses(
    possibleLosses: Loss[],
    buildPrompt: (losses: Loss[]) => Prompt,
  ): Promise<boolean> {
    let losses = possibleLosses;
    if (losses.includes('answers')) {
      setIsCheckingResponses(true);
      if (!(await checkMayHaveResponses())) {
        losses = losses.filter(loss => loss !== 'answers');
      }
      setIsCheckingResponses(false);
    }
    return losses.length === 0 || requestConfirmation(buildPrompt(losses));
  }

  /** Returns null when the draft is invalid or the user declines. */
  async function prepareSaveEdit(): Promise<Edit | null> {
    setHasRequestedSave(true);
    const losses = listUpdateLosses(item, updatedItem);
    if (!isValid || !(await confirmLosses(losses, buildSavePrompt))) {
      return null;
    }
    return currentItem
      ? buildUpdateEdit(item, updatedItem)
      : buildCreateEdit(form.items, updatedItem, index);
  }

  return {
    draft,
    setDraft,
    // A new item's empty fields are errors only once the user tries to save.
    errors: hasRequestedSave || !isNew ? allErrors : changedFieldErrors,
    isSaveBlocked: hasRequestedSave && !isValid,
    isCheckingResponses,
    confirmationSheet,
    async saveItem() {
      const edit = await prepareSaveEdit();
      if (edit) {
        submitEdits([edit]);
      }
    },
    async duplicateItem() {
      const edit = await prepareSaveEdit();
      if (edit) {
        const { items } = applyEdit(form, edit);
        submitEdits([edit, buildDuplicateEdit(items, updatedItem)]);
      }
    },
    async deleteItem() {
      const isConfirmed = await confirmLosses(
        session && currentItem
          ? listDeletionLosses(
              currentItem,
              responderRules.getState().get(session.formId),
            )
          : [],
        losses => buildDeletePrompt(item, losses),
      );
      if (isConfirmed) {
        submitEdits([{ type: 'deleteItem', itemId: item.itemId }]);
      }
    },
    async requestClose() {
      const isUnchanged =
        dequal(updatedItem, item) && dequal(changedFieldErrors, {});
      if (
        isOpen &&
        (isUnchanged || (await requestConfirmation(DISCARD_PROMPT)))
      ) {
        onClose();
      }
    },
  };
}
