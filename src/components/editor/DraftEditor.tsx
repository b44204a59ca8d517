import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { applyEdit } from '../../editor/applyEdit';
import { describeDeletion } from '../../editor/editorMessages';
import { findItem, getTargetId, type Edit } from '../../editor/edits';
import { invertEdit } from '../../editor/invertEdit';
import type { FormDraft, Item } from '../../forms/types';
import { useServices } from '../../hooks/useServices';
import { Button, ButtonRow } from '../ui';
import { EditableForm } from './EditableForm';
import { FormSettingsSheet } from './FormSettingsSheet';
import { useItemSheets } from './useItemSheets';

interface Props {
  draft: FormDraft;
  onChange: (draft: FormDraft) => void;
  /** The header scrolls with the cards, above them. */
  renderHeader: (openItem: (item: Item) => void) => ReactNode;
}

/** The Editor's cards and sheets for a form that is not created yet. */
export function DraftEditor({
  draft,
  onChange,
  renderHeader,
}: Props): ReactNode {
  const { toasts } = useServices();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  // One action can make several edits before the next render.
  const latestDraftRef = useRef(draft);
  useLayoutEffect(() => {
    latestDraftRef.current = draft;
  }, [draft]);

  function applyEdits(edits: Edit[]): void {
    latestDraftRef.current = edits.reduce(applyEdit, latestDraftRef.current);
    onChange(latestDraftRef.current);
  }

  function handleEdit(edit: Edit): void {
    const item = findItem(draft.items, getTargetId(edit));
    if (item && edit.type === 'deleteItem') {
      toasts.showToast({
        message: describeDeletion(item, draft.items),
        action: {
          label: 'Undo',
          onPress: () => applyEdits(invertEdit(draft, edit)),
        },
      });
    }
    applyEdits([edit]);
  }

  const { openAddSheet, openItem, itemSheets } = useItemSheets(
    draft,
    handleEdit,
  );
  return (
    <>
      <EditableForm
        form={draft}
        onEdit={handleEdit}
        onOpenItem={openItem}
        header={renderHeader(openItem)}
        footer={
          <ButtonRow>
            <Button
              label="Add question"
              icon={Plus}
              variant="secondary"
              isFlexible
              onPress={openAddSheet}
            />
            <Button
              label="Form settings"
              icon={SlidersHorizontal}
              variant="secondary"
              isFlexible
              onPress={() => setIsSettingsOpen(true)}
            />
          </ButtonRow>
        }
      />
      {itemSheets}
      <FormSettingsSheet
        isOpen={isSettingsOpen}
        form={draft}
        onEdit={handleEdit}
        onClose={() => setIsSettingsOpen(false)}
      />
    </>
  );
}
