import {
  zAccount,
  zSession,
  type Account,
  type CreateSessionRequest,
  type Session,
  type UpdateAccountRequest,
} from '../generated';
import { zEmptyBody, type ApiClient } from './apiClient';
import { getProblemCode } from './apiError';

/** Sign-out waits for the revocation, and goes ahead without it. */
const REVOCATION_TIMEOUT_MS = 3_000;

export function createSession(api: ApiClient, data: CreateSessionRequest): Promise<Session> {
  return api.requestWithoutSession({ method: 'POST', url: '/auth/session', data }, zSession);
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/auth/session', timeout: REVOCATION_TIMEOUT_MS });
}

/** A refresh token names its user, so the server can answer for an expired one. */
export async function isAccountDeleted(api: ApiClient, refreshToken: string): Promise<boolean> {
  try {
    const data = { refreshToken };
    await api.requestWithoutSession({ method: 'POST', url: '/auth/refresh', data }, zSession);
    return false;
  } catch (error) {
    const code = getProblemCode(error);
    if (code === 'account_deleted' || code === 'session_invalid') {
      return code === 'account_deleted';
    }
    throw error;
  }
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.request({ url: '/account' }, zAccount);
}

export function patchAccount(api: ApiClient, data: UpdateAccountRequest): Promise<Account> {
  return api.request({ method: 'PATCH', url: '/account', data }, zAccount);
}

export async function deleteServerAccount(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/account' }, zEmptyBody);
}
