import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { getDraftError } from '../forms/drafts';
import type { FormDraft } from '../forms/types';
import {
  getErrorMessage,
  type ErrorMessages,
} from '../services/api/errorMessages';
import { useServices } from './useServices';

const CREATION_ERROR_MESSAGES: ErrorMessages = {
  creation_in_progress:
    'This form is still being created. Try again in a moment.',
  provider_rejected:
    'Google didn’t accept this form. Check the questions and try again.',
};

export interface FormCreation {
  createForm: (draft: FormDraft) => void;
  isCreating: boolean;
  errorMessage: string | null;
}

/** Every attempt until one succeeds carries the same idempotency key, so they create one form. */
export function useFormCreation(
  onCreated: (formId: string) => void,
): FormCreation {
  const { formCreator } = useServices();
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (draft: FormDraft) =>
      formCreator.createForm(draft, idempotencyKey),
    onSuccess: () => setIdempotencyKey(createUuid()),
    onError: error =>
      setErrorMessage(getErrorMessage(error, CREATION_ERROR_MESSAGES)),
  });

  function createForm(draft: FormDraft): void {
    const draftError = getDraftError(draft);
    setErrorMessage(draftError);
    if (draftError === null && !isPending) {
      mutate(draft, { onSuccess: form => onCreated(form.formId) });
    }
  }

  return { createForm, isCreating: isPending, errorMessage };
}
