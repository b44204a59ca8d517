import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { getErrorMessage } from '../services/api/errorMessages';
import type { Schemas } from '../services/api/types';
import {
  requestDriveListingScope,
  type ConsentOutcome,
} from '../services/session/signIn';
import { runInBackground } from '../utils/logging';
import { useDebouncedValue } from './useDebouncedValue';
import { useServices } from './useServices';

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
    queryKey: ['driveForms', q],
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

const REFUSAL_MESSAGE =
  'Access wasn’t allowed. You can still paste a form’s edit link.';

const CONSENT_MESSAGES: Partial<Record<ConsentOutcome, string>> = {
  refused: REFUSAL_MESSAGE,
  partial: REFUSAL_MESSAGE,
  otherAccount: 'Choose the Google account that you’re signed in with.',
};

interface DriveListingConsent {
  requestConsent: (onGranted?: () => void) => void;
  isRequesting: boolean;
  failureMessage: string | undefined;
}

/** Asks for the scope that lists every form in Drive, and reloads the listing once it is granted. */
export function useDriveListingConsent(): DriveListingConsent {
  const services = useServices();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => requestDriveListingScope(services),
    onSuccess: outcome => {
      if (outcome === 'granted') {
        runInBackground(
          'resetDriveForms',
          services.queryClient.resetQueries({ queryKey: ['driveForms'] }),
        );
      }
    },
  });
  return {
    requestConsent: onGranted =>
      mutate(undefined, {
        onSuccess: outcome => outcome === 'granted' && onGranted?.(),
      }),
    isRequesting: isPending,
    failureMessage: error
      ? getErrorMessage(error)
      : data && CONSENT_MESSAGES[data],
  };
}
