import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { HttpAdapter } from '../adapters/http';

export type FakeRequest = {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: any;
  accessToken: string | null;
};

/** "hang" never answers, so the request fails once its timeout has elapsed. */
export type FakeResponse =
  { status?: number; body?: unknown } | 'networkError' | 'timeout' | 'hang';
type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createErrorResponse(status: number, code: string): FakeResponse {
  return { status, body: { code, detail: code } };
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    params: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    accessToken: authorization ? String(authorization).replace('Bearer ', '') : null,
  };
}

export class FakeHttpAdapter implements HttpAdapter {
  readonly requests: FakeRequest[] = [];
  /** Answers every request that has no route of its own. */
  fallbackHandler: FakeHandler = () => createErrorResponse(404, 'notFound');
  private readonly handlers = new Map<string, FakeHandler>();

  /** Sets the answer to a route such as "GET /projects", replacing any earlier one. */
  on(route: string, response: FakeResponse | FakeHandler) {
    this.handlers.set(route, typeof response === 'function' ? response : () => response);
  }

  getRequests(route: string) {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  send = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = toFakeRequest(config);
    this.requests.push(request);
    const handler = this.handlers.get(`${request.method} ${request.path}`) ?? this.fallbackHandler;
    const result = await handler(request);

    if (result === 'networkError') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (result === 'hang') await new Promise((resolve) => setTimeout(resolve, config.timeout));
    if (result === 'hang' || result === 'timeout') {
      throw new AxiosError('Timeout exceeded', 'ECONNABORTED', config);
    }

    const { status = 200, body } = result;
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, undefined, response);
  };
}
