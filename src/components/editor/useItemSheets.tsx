import { useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getEditErrorMessage } from '../../editor/editorMessages';
import { findItemIndex, type Edit } from '../../editor/edits';
import {
  createImageItem,
  createLayoutItem,
  createQuestion,
  createQuestionItem,
} from '../../forms/itemDefaults';
import type { FormDraft, Item, QuestionType } from '../../forms/types';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { useServices } from '../../hooks/useServices';
import { useWaitUntilSheetCloses } from '../ui';
import { AddItemSheet } from './AddItemSheet';
import type { LayoutType } from './itemLabels';
import { ItemSheet } from './ItemSheet';
import type { OpenedItem } from './useItemEditor';

interface ItemSheets {
  openAddSheet: () => void;
  openItem: (item: Item) => void;
  /** Render this once. */
  itemSheets: ReactNode;
}

/** The sheets that add an item to `form` and edit one. */
export function useItemSheets(
  form: FormDraft,
  onEdit: (edit: Edit) => void,
): ItemSheets {
  const { imageUploader, toasts } = useServices();
  // Google fetches an image when it is added, so a draft cannot hold one.
  const canAddImage = useContext(EditorSessionContext) !== null;
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  const [openSheet, setOpenSheet] = useState<'add' | 'item' | null>(null);
  const [openedItem, setOpenedItem] = useState<OpenedItem | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openNewItem(item: Item, index: number): void {
    setOpenedItem({ item, index, isNew: true });
    setOpenSheet('item');
  }

  async function openNewImage(index: number): Promise<void> {
    closeSheet();
    await waitUntilSheetCloses();
    try {
      const uri = await imageUploader.pickImage();
      if (uri) {
        openNewItem(createImageItem(uri), index);
      }
    } catch (error) {
      toasts.showToast({ message: getEditErrorMessage(error), isError: true });
    }
  }

  function selectType(type: QuestionType | LayoutType, index: number): void {
    if (type === 'image') {
      openNewImage(index);
    } else if (type === 'section' || type === 'text') {
      openNewItem(createLayoutItem(type), index);
    } else {
      openNewItem(createQuestionItem(createQuestion(type)), index);
    }
  }

  return {
    openAddSheet() {
      Keyboard.dismiss();
      setOpenSheet('add');
    },
    openItem(item) {
      Keyboard.dismiss();
      const index = findItemIndex(form.items, item.itemId);
      setOpenedItem({ item, index, isNew: false });
      setOpenSheet('item');
    },
    itemSheets: (
      <>
        <AddItemSheet
          isOpen={openSheet === 'add'}
          items={form.items}
          layoutTypes={
            canAddImage ? ['section', 'text', 'image'] : ['section', 'text']
          }
          onSelect={selectType}
          onClose={closeSheet}
        />
        {openedItem && (
          <ItemSheet
            key={openedItem.item.itemId}
            {...openedItem}
            isOpen={openSheet === 'item'}
            form={form}
            onEdit={onEdit}
            onClose={closeSheet}
            onClosed={() => setOpenedItem(null)}
          />
        )}
      </>
    ),
  };
}
