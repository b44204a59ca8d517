import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Form } from '../forms/types';
import {
  listBlockers,
  type Blocker,
  type RunnableForm,
} from '../runner/readiness';
import { hasErrorCode } from '../services/api/ApiError';
import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

// A kiosk runs all day, while the form can be edited or closed elsewhere.
const REFRESH_INTERVAL_MS = 300_000;

export interface Readiness {
  form: Form | undefined;
  /** Set when responses can be collected. */
  runnableForm: RunnableForm | null;
  blockers: Blocker[];
  error: Error | null;
  isChecking: boolean;
  checkAgain: () => void;
}

/** Whether a form can be collected: from the cache at once, then from the server. */
export function useReadiness(
  formId: string,
  { allowsClosedForm = false } = {},
): Readiness {
  const { formCache, responderRules } = useServices();
  const form = useStoreSelector(formCache, forms => forms.get(formId));
  const rules = useStoreSelector(responderRules, all => all.get(formId));
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['readiness', formId],
    queryFn: async () => {
      await Promise.all([
        formCache.loadForm(formId),
        responderRules.loadRules(formId),
      ]);
      // Storing the fetched form starts the request for its rules.
      await formCache.fetchForm(formId);
      await responderRules.waitForLatestFetch(formId);
      return null;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isDeleted = hasErrorCode(error, 'form_not_found');

  const result = useMemo(() => {
    if (!form || isDeleted) {
      return { blockers: [], runnableForm: null };
    }
    const blockers = listBlockers(form, rules).filter(
      blocker => !(allowsClosedForm && blocker === 'closed'),
    );
    const isRunnable = rules && blockers.length === 0;
    return { blockers, runnableForm: isRunnable ? { form, rules } : null };
  }, [form, rules, isDeleted, allowsClosedForm]);

  return {
    ...result,
    form,
    error,
    isChecking: isFetching,
    checkAgain: () => refetch(),
  };
}
