import * as v from 'valibot';
import { ApiError, hasErrorCode } from '../services/api/ApiError';
import type { AccountContext } from '../services/serviceContext';
import {
  DELIVERY_ERROR_CODES,
  PERMANENT_ERROR_CODES,
  type DeliveryError,
  type UnsentSubmission,
} from './submission';
import { problemSchema } from './submissionFormat';

const DEFAULT_RATE_LIMIT_DELAY_MS = 30_000;

export type DeliveryOutcome =
  | { type: 'delivered' }
  /** The connection or the session ended, which says nothing about the submission. */
  | { type: 'interrupted' }
  | { type: 'pending' | 'rateLimited'; delayMs: number }
  | { type: 'permanentError' | 'transientError'; error: DeliveryError };

export interface DeliveryContext extends Pick<AccountContext, 'api'> {
  /** False while the device is offline or the session is expired. */
  canSend: () => boolean;
}

const replySchema = v.variant('status', [
  v.object({ status: v.literal('delivered'), localId: v.string() }),
  v.object({
    status: v.literal('pending'),
    localId: v.string(),
    retryAfterSeconds: v.pipe(v.number(), v.minValue(1)),
  }),
]);
const rejectionSchema = v.object({ problem: problemSchema });

/** Sends `submission` once. It never rejects. */
export async function postSubmission(
  { api, canSend }: DeliveryContext,
  { formId, localId, answers, pageHistory, email }: UnsentSubmission,
): Promise<DeliveryOutcome> {
  try {
    const reply = await api.sendRequest(client =>
      client.POST('/forms/{formId}/submissions', {
        params: { path: { formId } },
        body: { localId, answers, pageHistory, email },
      }),
    );
    return classifyReply(reply, localId);
  } catch (error) {
    return canSend() ? classifyError(error) : { type: 'interrupted' };
  }
}

// The answers are erased on `delivered`, so a 200 from a proxy or a Wi-Fi login page must not count.
function classifyReply(reply: unknown, localId: string): DeliveryOutcome {
  if (!v.is(replySchema, reply) || reply.localId !== localId) {
    throw new ApiError('invalid_response', `no receipt for localId=${localId}`);
  }
  return reply.status === 'delivered'
    ? { type: 'delivered' }
    : { type: 'pending', delayMs: reply.retryAfterSeconds * 1000 };
}

function classifyError(error: unknown): DeliveryOutcome {
  const apiError = error instanceof ApiError ? error : null;
  if (apiError?.code === 'rate_limited') {
    const delayMs = apiError.retryAfterMs ?? DEFAULT_RATE_LIMIT_DELAY_MS;
    return { type: 'rateLimited', delayMs };
  }
  const isPermanent = hasErrorCode(error, ...PERMANENT_ERROR_CODES);
  const knownCode = DELIVERY_ERROR_CODES.find(code => code === apiError?.code);
  const body = apiError?.body;
  return {
    type: isPermanent ? 'permanentError' : 'transientError',
    error: {
      code: knownCode ?? 'server_unavailable',
      problem: v.is(rejectionSchema, body) ? body.problem : null,
    },
  };
}
