import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { Form } from '../forms/types';
import type { ResponseState, ResponseStore } from '../responses/ResponseStore';
import { useRefreshTriggers } from './useRefreshTriggers';
import { useServices } from './useServices';
import { useStore, useStoreSelector } from './useStore';

export interface ResponsesResult extends ResponseState {
  store: ResponseStore;
  form: Form | undefined;
  /** The failure of the latest refresh. Cached responses stay set. */
  error: Error | null;
  isRefreshing: boolean;
  /** Never rejects, because `error` already shows the failure. */
  refreshResponses: () => Promise<PromiseSettledResult<void>>;
  /** Reports a failure only through `error`. */
  startRefresh: () => void;
}

/** The cached responses at once, refreshed on a notification, a reconnect or a return to the app. */
export function useResponses(formId: string): ResponsesResult {
  const { responses, formCache, formList } = useServices();
  const store = useMemo(() => responses.getStore(formId), [responses, formId]);
  const state = useStore(store);
  const form = useStoreSelector(formCache, forms => forms.get(formId));

  // A mutation, because a query would merge a refresh into a load that started before it.
  const { mutate, mutateAsync, error, isPending, isSuccess } = useMutation({
    mutationFn: () => store.refreshFormAndResponses(),
  });
  const startRefresh = useCallback(() => mutate(), [mutate]);
  const refreshResponses = useCallback(async () => {
    const [result] = await Promise.allSettled([mutateAsync()]);
    return result;
  }, [mutateAsync]);
  useRefreshTriggers(formId, startRefresh);

  const responseCount = state.responses.length;
  useEffect(() => {
    if (isSuccess) {
      formList.markResponsesSeen(formId, responseCount);
    }
  }, [formList, formId, isSuccess, responseCount]);

  return {
    ...state,
    store,
    form,
    error,
    isRefreshing: isPending,
    refreshResponses,
    startRefresh,
  };
}
