import { onlineManager } from '@tanstack/react-query';
import { create, type AxiosRequestConfig } from 'axios';

import { endSession, useSessionStore, type Session } from '@/hooks/auth/session';

import { ApiError, toApiError } from './api-error';

export const http = create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

export const bearer = (session: Session) => `Bearer ${session.token}`;

http.interceptors.request.use((config) => {
  const { server, session } = useSessionStore.getState();
  config.baseURL ??= server ?? undefined;
  if (session) config.headers.setAuthorization(bearer(session), false);
  return config;
});

/** Calls the server. Fails with an `ApiError`, after going offline or ending the session if due. */
export async function call<Result>(config: AxiosRequestConfig): Promise<Result> {
  const { session } = useSessionStore.getState();
  try {
    const { status, data } = await http.request<Result>(config);
    // A Wi-Fi login page answers every address with 200 and its own HTML.
    if (status !== 204 && typeof data !== 'object') {
      throw new ApiError('unreachable', 'The answer did not come from an Employee Leave server');
    }
    return data;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (!config.method) error.request = { url: config.url, params: config.params };
    // A late failure from a session that has ended says nothing about the present one.
    if (session && session === useSessionStore.getState().session) {
      if (error.isConnectionFailure) onlineManager.setOnline(false);
      if (error.code === 'unauthenticated') {
        await endSession('Your session has ended. Sign in again.');
      }
    }
    throw error;
  }
}

export const api = {
  get: <Result>(url: string, params?: object) => call<Result>({ url, params }),
  post: <Result>(url: string, data?: object) => call<Result>({ method: 'POST', url, data }),
  put: <Result>(url: string, data: object) => call<Result>({ method: 'PUT', url, data }),
  patch: <Result>(url: string, data: object) => call<Result>({ method: 'PATCH', url, data }),
  delete: <Result>(url: string) => call<Result>({ method: 'DELETE', url }),
};
