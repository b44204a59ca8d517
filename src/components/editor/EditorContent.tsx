import { useState, type ReactNode } from 'react';
import type { EditorSession } from '../../editor/EditorSession';
import type { Form } from '../../forms/types';
import { useStore } from '../../hooks/useStore';
import { CollectSheet } from '../runner/CollectSheet';
import { EditableForm } from './EditableForm';
import { EditorToolbar } from './EditorToolbar';
import { ShareSheet } from './ShareSheet';
import { useItemSheets } from './useItemSheets';

export interface EditorNavigation {
  onOpenPreview: () => void;
  onOpenResponses: () => void;
  onOpenOfflineFill: () => void;
  onOpenCheckIn: () => void;
}

interface Props extends EditorNavigation {
  session: EditorSession;
  form: Form;
  isReadOnly: boolean;
}

/** The cards and the toolbar of a loaded form, with the sheets that they open. */
export function EditorContent({
  session,
  form,
  isReadOnly,
  onOpenPreview,
  onOpenResponses,
  onOpenOfflineFill,
  onOpenCheckIn,
}: Props): ReactNode {
  const { formId } = form;
  const { pendingEdits, failures } = useStore(session.queue);
  const { openAddSheet, openItem, itemSheets } = useItemSheets(
    form,
    session.submitEdit,
  );
  const [openSheet, setOpenSheet] = useState<'share' | 'collect' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <EditableForm
        form={form}
        pendingEdits={pendingEdits}
        failures={failures}
        isReadOnly={isReadOnly}
        onEdit={session.submitEdit}
        onOpenItem={openItem}
      />
      <EditorToolbar
        formId={formId}
        isReadOnly={isReadOnly}
        onPreview={onOpenPreview}
        onShare={() => setOpenSheet('share')}
        onAdd={openAddSheet}
        onCollect={() => setOpenSheet('collect')}
        onOpenResponses={onOpenResponses}
      />
      {itemSheets}
      <ShareSheet
        formId={openSheet === 'share' ? formId : null}
        onClose={closeSheet}
      />
      <CollectSheet
        formId={openSheet === 'collect' ? formId : null}
        onClose={closeSheet}
        onOpenOfflineFill={onOpenOfflineFill}
        onOpenCheckIn={onOpenCheckIn}
      />
    </>
  );
}
