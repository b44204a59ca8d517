import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Form } from '../forms/types';
import { useServices } from './useServices';

// Matching a responder link costs the server one Google call for each form in Drive.
const IMPORT_TIMEOUT_MS = 30_000;

/** Imports the form that a text links to, and adds it to the form list. */
export function useFormImport(): UseMutationResult<Form, Error, string> {
  const { api, formCache, formList } = useServices();
  return useMutation({
    mutationFn: (text: string) =>
      api.sendRequest(client => client.POST('/imports', { body: { text } }), {
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
    onSuccess: form => {
      formList.addForm(form);
      formCache.storeForm(form, 'fetch');
    },
  });
}
