import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z, type ZodType } from 'zod';
import { zProblem, zSession, type Session } from '../generated';
import { ApiError, getProblemCode } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The body of a 204. A captive portal's 200 page must not pass for a confirmation. */
export const zEmptyBody = z.literal('');

export type SessionEndReason = 'session_invalid' | 'account_deleted';

/** Resolves to the response body, validated when `schema` is given. Rejects with `ApiError`. */
type SendRequest = <Body = unknown>(
  config: AxiosRequestConfig,
  schema?: ZodType<Body>,
) => Promise<Body>;

export interface ApiClient {
  /** Sends the access token. A 401 causes one token refresh and one retry. */
  request: SendRequest;
  requestWithoutSession: SendRequest;
  /** Requests of the previous session that are still in flight reject as `cancelled`. */
  setSession(session: Session | null): void;
}

interface ApiClientOptions {
  baseUrl: string;
  /** Persists rotated tokens. They are not used until this resolves. */
  saveSession(session: Session): Promise<void>;
  /** Called once per session. The request that found out rejects after this resolves. */
  onSessionEnded(reason: SessionEndReason, session: Session): Promise<void>;
}

interface SessionContext {
  session: Session;
  /** Shared by all requests that got a 401 for the same access token. */
  refreshPromise: Promise<void> | null;
}

function toTransportError(error: unknown, hasPassedDeadline: boolean): ApiError {
  if (axios.isCancel(error)) {
    return new ApiError('cancelled');
  }
  // React Native on Android reports an expired `timeout` as a plain network error.
  const isTimeout = hasPassedDeadline || (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
  return new ApiError(isTimeout ? 'timeout' : 'network');
}

function parseResponse<Body>({ status, data }: AxiosResponse, schema?: ZodType<Body>): Body {
  if (status >= 300) {
    const problem = zProblem.safeParse(data).data ?? null;
    throw new ApiError(problem ? 'problem' : 'invalidResponse', status, problem);
  }
  const result = schema?.safeParse(data);
  if (result && !result.success) {
    throw new ApiError('invalidResponse', status);
  }
  return result ? result.data : data;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  let activeContext: SessionContext | null = null;

  function assertActive(context: SessionContext | null): asserts context is SessionContext {
    if (context === null || context !== activeContext) {
      throw new ApiError('cancelled');
    }
  }

  function send(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const deadlineMs = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    return http.request(config).catch(error => {
      throw toTransportError(error, Date.now() >= deadlineMs);
    });
  }

  async function sendWithToken(context: SessionContext, config: AxiosRequestConfig) {
    assertActive(context);
    const headers = { ...config.headers, Authorization: `Bearer ${context.session.accessToken}` };
    return send({ ...config, headers });
  }

  async function refreshSession(context: SessionContext): Promise<void> {
    const { refreshToken } = context.session;
    const response = await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
    assertActive(context);
    const session = parseResponse(response, zSession);
    // The first use of the new access token invalidates the old refresh token, so a phone that
    // was killed before this write would otherwise be signed out.
    await options.saveSession(session);
    context.session = session;
  }

  async function sendWithRefresh(context: SessionContext, config: AxiosRequestConfig) {
    const usedSession = context.session;
    const response = await sendWithToken(context, config);
    if (response.status !== 401 || response.data?.code === 'account_deleted') {
      return response;
    }
    assertActive(context);
    if (context.session === usedSession) {
      context.refreshPromise ??= refreshSession(context).finally(() => {
        context.refreshPromise = null;
      });
      await context.refreshPromise;
    }
    return sendWithToken(context, config);
  }

  return {
    async request(config, schema) {
      const context = activeContext;
      assertActive(context);
      try {
        const response = await sendWithRefresh(context, config);
        assertActive(context);
        return parseResponse(response, schema);
      } catch (error) {
        assertActive(context);
        const code = getProblemCode(error);
        if (code === 'session_invalid' || code === 'account_deleted') {
          activeContext = null;
          await options.onSessionEnded(code, context.session);
        }
        throw error;
      }
    },

    async requestWithoutSession(config, schema) {
      return parseResponse(await send(config), schema);
    },

    setSession(session) {
      activeContext = session && { session, refreshPromise: null };
    },
  };
}
