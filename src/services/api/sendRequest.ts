import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '../../platform/PlatformServices';
import { ApiError } from './ApiError';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

export const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  apiBaseUrl: string;
  network: Pick<Network, 'fetch'>;
}

interface OperationResult<Data> {
  data?: Data;
  error?: Schemas['Error'];
  response: Response;
}

/** Calls one route on the typed client. It may run twice, so it must have no other effect. */
export type Operation<Data> = (
  client: Client<paths>,
) => Promise<OperationResult<Data>>;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Runs `operation` once and returns its body. Every failure is thrown as an ApiError. */
export async function sendRequest<Data>(
  connection: ApiConnection,
  operation: Operation<Data>,
  options: RequestOptions & { accessToken?: string } = {},
): Promise<Data> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, signal, accessToken } = options;
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  const client = createClient<paths>({
    baseUrl: connection.apiBaseUrl,
    fetch: connection.network.fetch,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    signal: controller.signal,
  });

  let result: OperationResult<Data>;
  try {
    result = await operation(client);
  } catch (error) {
    if (signal?.aborted) {
      throw new ApiError('cancelled', 'the caller aborted the request');
    }
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `no reply within timeoutMs=${timeoutMs}`);
    }
    if ((error as Error).name === 'SyntaxError') {
      throw new ApiError('invalid_response', 'the body is not JSON');
    }
    throw new ApiError('network_error', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
  return unwrapResult(result);
}

function unwrapResult<Data>({
  data,
  error,
  response,
}: OperationResult<Data>): Data {
  if (response.ok && (data !== undefined || response.status === 204)) {
    return data as Data;
  }
  // A proxy or a Wi-Fi login page answers without the server's error format.
  if (typeof error?.code !== 'string') {
    const code =
      response.status >= 500 ? 'server_unavailable' : 'invalid_response';
    throw new ApiError(code, `unexpected body with status=${response.status}`);
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  throw new ApiError(
    error.code,
    error.message,
    retryAfterSeconds * 1000 || null,
    error,
  );
}
