import type { ErrorResponse } from '@cornerpost/contracts';
import axios, { type AxiosError } from 'axios';
import { clearSession, useSessionStore, type SignOutReason } from './session';

const REQUEST_TIMEOUT_MS = 60_000;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorization(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

/** Returns the server's error body. It is undefined without a response, and has no fields if a proxy sent it. */
export function getErrorResponse(error: unknown): Partial<ErrorResponse> | undefined {
  return axios.isAxiosError<ErrorResponse>(error) ? error.response?.data : undefined;
}

http.interceptors.request.use((request) => {
  request.headers.Authorization ??= getAuthorization();
  return request;
});

http.interceptors.response.use(undefined, (error: AxiosError) => {
  const status = error.response?.status;
  const authorization = error.config?.headers.Authorization;
  // A late response to an earlier session must not end the current one.
  if (authorization && authorization === getAuthorization() && (status === 401 || status === 403)) {
    clearSession(status === 401 ? 'unauthenticated' : 'forbidden');
  }
  throw error;
});

export function signOut(token: string, reason: SignOutReason | null = null): void {
  clearSession(reason);
  // The browser has forgotten the token either way, so a failure leaves the admin nothing to do.
  http.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
}
