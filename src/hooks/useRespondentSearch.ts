import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import type { RespondentIndex } from '../responses/RespondentIndex';
import {
  sortRespondents,
  type RespondentOrder,
} from '../responses/respondents';
import type { FormResponse } from '../responses/types';
import { runInBackground } from '../utils/logging';
import { useResponseView } from './useResponseView';

type Responses = readonly FormResponse[];

/** Returns the sorted matches of `query`, or null while a search waits for the first indexing. */
export function useRespondentSearch(
  respondentIndex: RespondentIndex,
  order: RespondentOrder,
  query: string,
): Responses | null {
  const { fields, responses } = useResponseView();
  const deferredQuery = useDeferredValue(query);
  const [indexedResponses, setIndexedResponses] = useState<Responses | null>(
    null,
  );

  useEffect(() => {
    const controller = new AbortController();
    async function updateIndex(): Promise<void> {
      await respondentIndex.indexResponses(responses, controller.signal);
      if (!controller.signal.aborted) {
        setIndexedResponses(responses);
      }
    }
    runInBackground('updateIndex', updateIndex());
    return () => controller.abort();
  }, [respondentIndex, responses]);

  const candidates = deferredQuery === '' ? responses : indexedResponses;
  const sorted = useMemo(
    () => candidates && sortRespondents(candidates, order, fields),
    [candidates, order, fields],
  );
  return useMemo(
    () => sorted && respondentIndex.searchResponses(sorted, deferredQuery),
    [respondentIndex, sorted, deferredQuery],
  );
}
