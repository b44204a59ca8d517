import { useEffect, useMemo, useState } from 'react';
import type { RespondentIndex } from '../responses/RespondentIndex';
import {
  sortRespondents,
  type RespondentOrder,
} from '../responses/respondents';
import type { FormResponse } from '../responses/types';
import { runInBackground } from '../utils/logging';
import { useResponseView } from './useResponseView';

type Responses = readonly FormResponse[];

interface RespondentSearch {
  /** The sorted matches that were found so far. */
  respondents: Responses;
  /** The share of the responses that was searched. Below 1 while the index is being built. */
  searchedRatio: number;
}

export function useRespondentSearch(
  respondentIndex: RespondentIndex,
  order: RespondentOrder,
  query: string,
): RespondentSearch {
  const { fields, responses } = useResponseView();
  const [indexedResponses, setIndexedResponses] = useState<Responses>([]);
  const sortedResponses = useMemo(
    () => sortRespondents(responses, order, fields),
    [responses, order, fields],
  );

  // Indexing in the order of the list makes later matches appear below the earlier ones.
  useEffect(() => {
    const controller = new AbortController();
    runInBackground(
      'indexResponses',
      respondentIndex.indexResponses(sortedResponses, {
        onProgress: setIndexedResponses,
        signal: controller.signal,
      }),
    );
    return () => controller.abort();
  }, [respondentIndex, sortedResponses]);

  const candidates = query === '' ? sortedResponses : indexedResponses;
  const respondents = useMemo(
    () => respondentIndex.searchResponses(candidates, query),
    [respondentIndex, candidates, query],
  );
  return { respondents, searchedRatio: candidates.length / responses.length };
}
