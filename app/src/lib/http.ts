/** The one axios instance, and what its failures mean. */

import { errorStatus, type ErrorCode } from '@family/core';
import type { Photo } from '@family/core/contract';
import axios, { isAxiosError } from 'axios';

export interface Failure {
  code: ErrorCode | 'unreachable';
  /** 0 when no answer came from our server. */
  status: number;
  photo?: Photo;
}

const JSON_TIMEOUT_MS = 30_000;

/** A browser always talks to the server that served it. */
export const serverUrl =
  process.env.EXPO_OS === 'web'
    ? ''
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

export const http = axios.create({
  baseURL: serverUrl,
  timeout: JSON_TIMEOUT_MS,
  // A Wi-Fi sign-in page answers 200 in HTML, which must never count as "saved".
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

let authorization: string | undefined;
const unauthorizedListeners = new Set<(code: 'unauthorized' | 'account_deleted') => void>();

export function setBearerToken(token: string | null): void {
  authorization = token ? `Bearer ${token}` : undefined;
}

/** For what loads outside axios: images and downloads. */
export function authHeaders(): Record<string, string> {
  return authorization ? { Authorization: authorization } : {};
}

export function onUnauthorized(
  listener: (code: 'unauthorized' | 'account_deleted') => void,
): () => void {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}

/** An answer without one of our codes came from a proxy, so it counts as no answer. */
export function failureOf(error: unknown): Failure {
  const response = isAxiosError<{ code?: string; photo?: Photo }>(error)
    ? error.response
    : undefined;
  const code = response?.data?.code;
  if (!response || !code || !(code in errorStatus)) return { code: 'unreachable', status: 0 };
  return { code: code as ErrorCode, status: response.status, photo: response.data.photo };
}

// Synchronous, so that a call is bound to the account that was signed in when it was made.
http.interceptors.request.use(
  (request) => {
    request.headers.set(authHeaders(), false);
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (error: unknown) => {
  const { code } = failureOf(error);
  const isForThisSession =
    isAxiosError(error) && authorization && error.config?.headers.Authorization === authorization;
  if (isForThisSession && (code === 'unauthorized' || code === 'account_deleted')) {
    unauthorizedListeners.forEach((listener) => listener(code));
  }
  throw error;
});
