import { useState, type ReactNode } from 'react';
import { createBlankDraft } from '../../forms/drafts';
import { MAX_TITLE_LENGTH } from '../../forms/limits';
import { useFormCreation } from '../../hooks/useFormCreation';
import { Button, Sheet, TextField, useWaitUntilSheetCloses } from '../ui';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (formId: string) => void;
}

export function BlankFormSheet({
  isOpen,
  onClose,
  onCreated,
}: Props): ReactNode {
  const [title, setTitle] = useState('');
  const [submittedTitle, setSubmittedTitle] = useState('');
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  const { createForm, isCreating, errorMessage } = useFormCreation(
    async formId => {
      onClose();
      await waitUntilSheetCloses();
      onCreated(formId);
    },
  );

  function submitTitle(): void {
    setSubmittedTitle(title);
    createForm(createBlankDraft(title));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Name your form"
      onClose={onClose}
      footer={
        <Button label="Create" isBusy={isCreating} onPress={submitTitle} />
      }
    >
      <TextField
        label="Form title"
        value={title}
        onChangeText={setTitle}
        error={title === submittedTitle ? errorMessage : null}
        characterLimit={MAX_TITLE_LENGTH}
        editable={!isCreating}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitTitle}
      />
    </Sheet>
  );
}
