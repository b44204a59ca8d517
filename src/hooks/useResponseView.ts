import { createContext, useContext } from 'react';
import type { Form } from '../forms/types';
import type { AnswerField } from '../responses/answerFields';
import type { ResponseFilter } from '../responses/filters';
import type { FieldSummary } from '../responses/summaries';
import type { FormResponse } from '../responses/types';

/** What the three tabs of the Responses screen share. */
export interface ResponseView {
  form: Form;
  fields: readonly AnswerField[];
  totalPoints: number;
  /** The responses that match the filters, oldest first. */
  responses: readonly FormResponse[];
  getName: (response: FormResponse) => string;
  getSummary: (field: AnswerField) => FieldSummary;
  isFilterApplied: (filter: ResponseFilter) => boolean;
  toggleFilter: (filter: ResponseFilter) => void;
  openQuestion: (field: AnswerField) => void;
  openRespondent: (response: FormResponse) => void;
  refreshResponses: () => Promise<unknown>;
}

export const ResponseViewContext = createContext<ResponseView | null>(null);

export function useResponseView(): ResponseView {
  const view = useContext(ResponseViewContext);
  if (!view) {
    throw new Error('useResponseView requires a ResponseViewContext');
  }
  return view;
}
