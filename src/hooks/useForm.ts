import { useQuery } from '@tanstack/react-query';
import type { Form } from '../forms/types';
import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

interface FormResult {
  /** The cached form at once, then the server's. It stays set when a fetch fails. */
  form: Form | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useForm(formId: string): FormResult {
  const { formCache } = useServices();
  const form = useStoreSelector(formCache, forms => forms.get(formId));
  const { error, refetch } = useQuery({
    queryKey: ['form', formId],
    queryFn: async () => {
      await formCache.loadForm(formId);
      return formCache.fetchForm(formId);
    },
  });
  return { form, error, refetch };
}
