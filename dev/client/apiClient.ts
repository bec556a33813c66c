import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/types/api.generated';

export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, accessToken?: string): ApiClient {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return createClient<paths>({ baseUrl, headers });
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}
