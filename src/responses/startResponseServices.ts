import type { FormServices } from '../forms/startFormServices';
import type { AccountContext } from '../services/serviceContext';
import { runInBackground } from '../utils/logging';
import { ResponseCache } from './ResponseCache';
import { ResponseStores } from './ResponseStores';

export interface ResponseServices {
  responses: ResponseStores;
}

export async function startResponseServices(
  context: AccountContext & FormServices,
): Promise<ResponseServices> {
  const { api, formCache, formList, storage, onDispose } = context;
  const responses = new ResponseStores({
    api,
    formCache,
    cache: new ResponseCache(storage),
  });
  onDispose(() => responses.abortLoads());

  // Removing a form from Home also removes its respondents' answers from the phone.
  onDispose(
    formList.onFormRemoved(formId =>
      runInBackground('deleteResponses', responses.deleteResponses(formId)),
    ),
  );
  return { responses };
}
