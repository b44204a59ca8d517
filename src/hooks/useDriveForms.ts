import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Schemas } from '../services/api/types';
import { useDebouncedValue } from './useDebouncedValue';
import { useServices } from './useServices';

export const DRIVE_FORMS_QUERY_KEY = 'driveForms';
const SEARCH_DEBOUNCE_MS = 300;

export type DriveForm = Schemas['DriveForm'];

export interface DriveForms {
  forms: DriveForm[];
  /** False while only the forms that this app created are listed. */
  canListAllForms: boolean;
  isLoading: boolean;
  hasNextPage: boolean;
  error: Error | null;
  loadNextPage: () => void;
  retryRequest: () => void;
}

export function useDriveForms(searchText: string): DriveForms {
  const { api } = useServices();
  const q = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery({
    queryKey: [DRIVE_FORMS_QUERY_KEY, q],
    queryFn: ({ pageParam, signal }) =>
      api.sendRequest(
        client =>
          client.GET('/drive/forms', {
            params: { query: { q, pageToken: pageParam } },
          }),
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextPageToken,
    placeholderData: keepPreviousData,
  });
  const pages = query.data?.pages;
  const forms = useMemo(() => {
    // A form that is edited between two page requests can appear on both pages.
    const listedForms = pages?.flatMap(page => page.forms) ?? [];
    return [...new Map(listedForms.map(form => [form.formId, form])).values()];
  }, [pages]);

  return {
    forms,
    canListAllForms: pages?.[0]?.canListAllForms ?? true,
    isLoading: query.isPending || query.isFetchingNextPage,
    hasNextPage: query.hasNextPage,
    error: query.error,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching && !query.error) {
        query.fetchNextPage();
      }
    },
    retryRequest: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
  };
}
