import type { Settlement } from '@employee-leave/core/schemas/writes';
import { onlineManager } from '@tanstack/react-query';
import { create, type AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';

import { endSession, useSessionStore, type Session } from '@/hooks/auth/session';

import { ApiError, toApiError } from './api-error';

export const http = create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

export const bearer = (session: Session) => `Bearer ${session.token}`;

export const keyHeader = (key: string) => ({ 'Idempotency-Key': key });

http.interceptors.request.use((config) => {
  const { server, session } = useSessionStore.getState();
  config.baseURL ??= server ?? undefined;
  if (session) config.headers.setAuthorization(bearer(session), false);
  if (config.method !== 'get') config.headers.set(keyHeader(randomUUID()), false);
  return config;
});

/** Calls the server. Fails with an `ApiError`, after going offline or ending the session if due. */
export async function call<Result>(
  config: AxiosRequestConfig,
  { failureMeansOffline = true } = {},
): Promise<Result> {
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
      if (error.isConnectionFailure && failureMeansOffline) onlineManager.setOnline(false);
      if (error.code === 'unauthenticated') {
        await endSession('Your session has ended. Sign in again.');
      }
    }
    throw error;
  }
}

/** A change that has not been sent yet. `useChange` sends it, under a key of its own. */
export interface Write<Result> {
  send(key: string): Promise<Result>;
  /** Asks what became of it. If it has not arrived, the server refuses it from then on. */
  settle(key: string): Promise<Settlement<Result> & { refusal?: ApiError }>;
}

export function settleWrite<Result>(key: string): Promise<Settlement<Result>> {
  // A server with a full disk fails this call alone, which must not keep its readers offline.
  const options = { failureMeansOffline: false };
  return call({ method: 'POST', url: '/writes/settle', data: { key } }, options);
}

const write =
  (method: string) =>
  <Result>(url: string, data?: object): Write<Result> => ({
    send: (key) => call({ method, url, data, headers: keyHeader(key) }),
    settle: settleWrite,
  });

export const api = {
  get: <Result>(url: string, params?: object) => call<Result>({ url, params }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
