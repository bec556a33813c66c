import axios, { type AxiosError, type AxiosInstance, isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';

import type { HttpAdapter } from '../../adapters/http';
import { ApiError, rethrowAsApiError } from './apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /**
     * The member on whose behalf the request is made; by default the one signed in when it starts.
     * The request fails with `sessionChanged` rather than use another member's token.
     */
    memberUid?: string | null;
    isRetryAfterRefresh?: boolean;
  }
}

export type ApiClient = AxiosInstance;

export type TokenProvider = {
  getMemberUid(): string | null;
  getAccessToken(memberUid: string): Promise<string>;
  /** Makes the next `getAccessToken` refresh, unless `accessToken` has already been replaced. */
  discardAccessToken(accessToken: string): void;
};

type ClientOptions = { apiUrl: string; http: HttpAdapter };

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 300;
const IDEMPOTENT_METHODS = ['get', 'put', 'delete'];
const BEARER_PREFIX = 'Bearer ';

function createInstance({ apiUrl, http }: ClientOptions): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: http.send,
    // FastAPI reads a list as repeated keys, without brackets.
    paramsSerializer: { indexes: null },
  });
}

function isRetryable(error: AxiosError): boolean {
  if (isCancel(error as unknown)) return false;
  const isTransient = !error.response || error.response.status >= 500;
  return isTransient && IDEMPOTENT_METHODS.includes(error.config?.method ?? '');
}

function addAuthentication(client: AxiosInstance, tokens: TokenProvider): void {
  client.interceptors.request.use(async (config) => {
    if (config.memberUid === undefined) config.memberUid = tokens.getMemberUid();
    if (config.memberUid !== null) {
      config.headers.Authorization =
        BEARER_PREFIX + (await tokens.getAccessToken(config.memberUid));
    }
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // A late response must not reach the stores of the member who has signed in since.
      const { memberUid } = response.config;
      if (memberUid && memberUid !== tokens.getMemberUid()) throw new ApiError('sessionChanged');
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      const { config } = error.response;
      if (!config.memberUid || config.isRetryAfterRefresh) throw error;
      tokens.discardAccessToken(String(config.headers.Authorization).slice(BEARER_PREFIX.length));
      return client.request({ ...config, isRetryAfterRefresh: true });
    },
  );
}

/** A client without a token or retries, for the calls that manage the session itself. */
export function createAnonymousClient(options: ClientOptions): ApiClient {
  const client = createInstance(options);
  client.interceptors.response.use(undefined, rethrowAsApiError);
  return client;
}

export function createApiClient(options: ClientOptions & { tokens: TokenProvider }): ApiClient {
  const client = createInstance(options);
  addAuthentication(client, options.tokens);
  axiosRetry(client, {
    retries: MAX_RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: (retryCount) => FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1),
    shouldResetTimeout: true,
  });
  client.interceptors.response.use(undefined, rethrowAsApiError);
  return client;
}
