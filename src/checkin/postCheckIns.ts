import * as v from 'valibot';
import type { ApiClient } from '../services/api/ApiClient';
import { ApiError } from '../services/api/ApiError';
import type { Schemas } from '../services/api/types';
import { checkInSchema } from './checkIn';

// With the server's 500 per reply, one exchange stays below the 999 keys of a storage write.
export const MAX_CHANGES_PER_REQUEST = 250;

const batchSchema = v.object({
  checkIns: v.array(checkInSchema),
  cursor: v.number(),
  hasMore: v.boolean(),
  hasLinkingFailed: v.boolean(),
});

export async function postCheckIns(
  api: ApiClient,
  formId: string,
  body: Schemas['CheckInSync'],
): Promise<Schemas['CheckInBatch']> {
  const batch = await api.sendRequest(client =>
    client.POST('/forms/{formId}/checkIns', {
      params: { path: { formId } },
      body,
    }),
  );
  // A reply marks the changes as sent, so a 200 from a Wi-Fi login page must not count.
  if (!v.is(batchSchema, batch)) {
    throw new ApiError('invalid_response', `no check-ins for formId=${formId}`);
  }
  return batch;
}
