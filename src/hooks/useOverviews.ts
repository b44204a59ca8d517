import { useIsFocused } from '@react-navigation/native';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { OVERVIEW_MAX_AGE_MS } from '../forms/FormList';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useUnsentCount } from './useUnsentCount';

// Each overview spends Google quota, so rows that only pass during a scroll or a search are skipped.
const MIN_VISIBLE_DURATION_MS = 250;

interface Overviews {
  error: Error | null;
  refreshOverviews: () => Promise<void>;
}

/** Keeps the form list's rows for `visibleFormIds` up to date while the screen is focused. */
export function useOverviews(visibleFormIds: readonly string[]): Overviews {
  const { formList, notifications, queryClient } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isOutboxEmpty = useUnsentCount() === 0;
  const formIds = useDebouncedValue(visibleFormIds, MIN_VISIBLE_DURATION_MS);

  const error = useQueries({
    queries: formIds.map(formId => ({
      queryKey: ['overview', formId],
      queryFn: () => formList.refreshOverview(formId).then(() => null),
      staleTime: OVERVIEW_MAX_AGE_MS,
      enabled: isOnline && isFocused,
    })),
    combine: findFirstError,
  });

  useEffect(
    () =>
      notifications.onNewResponse(formId =>
        queryClient.invalidateQueries({ queryKey: ['overview', formId] }),
      ),
    [notifications, queryClient],
  );

  const refreshOverviews = useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['overview'] }),
    [queryClient],
  );

  // Delivered submissions raise the response counts.
  useEffect(() => {
    if (isOutboxEmpty) {
      refreshOverviews();
    }
  }, [isOutboxEmpty, refreshOverviews]);

  return { error, refreshOverviews };
}

function findFirstError(results: UseQueryResult[]): Error | null {
  return results.find(result => result.error)?.error ?? null;
}
