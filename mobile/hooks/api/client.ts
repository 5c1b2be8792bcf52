import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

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

/** Whether a failed call belongs to the present session, and not to one that has since ended. */
function sentByCurrentSession(error: unknown): boolean {
  const { session } = useSessionStore.getState();
  return (
    !!session && isAxiosError(error) && error.config?.headers.Authorization === bearer(session)
  );
}

/** Calls the server. Fails with an `ApiError`, and keeps the offline state and the session true. */
export async function call<Result>(config: AxiosRequestConfig): Promise<Result> {
  try {
    const { status, data } = await http.request<Result>(config);
    // A Wi-Fi login page answers every address with 200 and its own HTML.
    if (status !== 204 && typeof data !== 'object') {
      throw new ApiError('unreachable', 'The answer did not come from an Employee Leave server');
    }
    onlineManager.setOnline(true);
    return data;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (error.code !== 'cancelled') onlineManager.setOnline(!error.isConnectionFailure);
    if (error.code === 'unauthenticated' && sentByCurrentSession(thrown)) {
      await endSession('Your session has ended. Sign in again.');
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
