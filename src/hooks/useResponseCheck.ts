import { logError } from '../utils/logging';
import { useServices } from './useServices';

// Lets several deletions in a row share one request.
const RESULT_MAX_AGE_MS = 15_000;

/** Returns a function that resolves to false only when `formId` is known to have no response. */
export function useResponseCheck(
  formId: string | undefined,
): () => Promise<boolean> {
  const { api, formList, queryClient } = useServices();

  return async function checkMayHaveResponses() {
    if (formId === undefined) {
      return false;
    }
    if (formList.getFormRef(formId)?.responseCount) {
      return true;
    }
    try {
      return await queryClient.fetchQuery({
        queryKey: ['hasResponses', formId],
        staleTime: RESULT_MAX_AGE_MS,
        queryFn: async () => {
          const page = await api.sendRequest(client =>
            client.GET('/forms/{formId}/responses', {
              params: { path: { formId } },
            }),
          );
          return page.responses.length > 0 || page.hasMore;
        },
      });
    } catch (error) {
      logError('checkMayHaveResponses', error);
      return true;
    }
  };
}
