import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { requestDraft } from '../forms/drafting';
import type { FormDraft } from '../forms/types';
import { hasErrorCode } from '../services/api/ApiError';
import {
  getErrorMessage,
  type ErrorMessages,
} from '../services/api/errorMessages';
import { runInBackground } from '../utils/logging';
import { useServices } from './useServices';

const DRAFT_FAILED_MESSAGE = 'Couldn’t draft this form; try rewording.';

const DRAFTING_ERROR_MESSAGES: ErrorMessages = {
  draft_failed: DRAFT_FAILED_MESSAGE,
  timeout: DRAFT_FAILED_MESSAGE,
  drafting_unavailable: 'Drafting isn’t responding. Try again in a moment.',
  drafting_not_configured:
    'Drafting isn’t set up on this server. Use a template or paste your questions instead.',
  rate_limited:
    'You’ve made a lot of drafts in the last hour. Try again later.',
  pro_required: 'Your Pro plan has ended. Renew it to draft forms.',
};

interface Drafting {
  startDrafting: (prompt: string) => void;
  /** Also clears the last failure. */
  cancelDrafting: () => void;
  isDrafting: boolean;
  errorMessage: string | null;
}

export function useDrafting(onDrafted: (draft: FormDraft) => void): Drafting {
  const { api, entitlement } = useServices();
  const abortController = useRef<AbortController>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (prompt: string) =>
      requestDraft(api, prompt, abortController.current?.signal),
    onError: failure => {
      if (hasErrorCode(failure, 'pro_required')) {
        runInBackground('refreshEntitlement', entitlement.refreshEntitlement());
      }
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    startDrafting: prompt => {
      abortController.current = new AbortController();
      mutate(prompt, { onSuccess: draft => onDrafted(draft) });
    },
    cancelDrafting: () => {
      abortController.current?.abort();
      reset();
    },
    isDrafting: isPending,
    errorMessage: error && getErrorMessage(error, DRAFTING_ERROR_MESSAGES),
  };
}
