import { errorResponseSchema } from '@cornerpost/contracts';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { PROFILE_QUERY_KEY, queryClient } from './queryClient';
import { RequestError } from './requestError';
import { endSession } from './session';
import { getSessionToken } from '@/store/session';

const REQUEST_TIMEOUT_MS = 10_000;

interface RequestOptions extends AxiosRequestConfig {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  idempotencyKey?: string;
}

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

function isNetworkError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    !error.response &&
    error.code !== AxiosError.ETIMEDOUT &&
    error.code !== AxiosError.ERR_CANCELED
  );
}

async function sendWithReadRetry<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  try {
    return await client.request<T>(config);
  } catch (error) {
    if (config.method === 'GET' && isNetworkError(error)) {
      return client.request<T>(config);
    }
    throw error;
  }
}

/** A request for a PDF or a photo receives its JSON error body as bytes too. */
function readErrorBody({ config, headers, data }: AxiosResponse<unknown>): unknown {
  const isJsonBytes = config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
}

function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error) || !error.response) {
    return new RequestError('no_response', String(error));
  }
  const body = errorResponseSchema.safeParse(readErrorBody(error.response)).data;
  return body
    ? new RequestError(body.code, body.message, body)
    : new RequestError('internal_error', `Response with status ${error.response.status} has no known error code`);
}

function assertSameSession(token: string | undefined): void {
  if (token !== getSessionToken()) {
    throw new RequestError('session_changed', 'The session token changed while the request was pending');
  }
}

/** Sends a request as the signed-in user. Rejects with a RequestError. */
export async function sendRequest<T>({ idempotencyKey, ...config }: RequestOptions): Promise<AxiosResponse<T>> {
  if (!onlineManager.isOnline()) {
    throw new RequestError('offline', `${config.method} ${config.url} was not sent: the device is offline`);
  }

  const token = getSessionToken();
  const headers = { ...config.headers, Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey };
  const response = await sendWithReadRetry<T>({ ...config, headers }).catch((cause: unknown) => {
    assertSameSession(token);
    const error = toRequestError(cause);
    if (token && error.code === 'unauthenticated') {
      void endSession('expired');
    } else if (error.code === 'forbidden') {
      // A role was probably revoked, and the profile lists the remaining ones.
      void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }, { cancelRefetch: false });
    }
    throw error;
  });
  assertSameSession(token);
  return response;
}

/** Like sendRequest, but resolves with the response body alone. */
export async function requestData<T = void>(options: RequestOptions): Promise<T> {
  return (await sendRequest<T>(options)).data;
}
