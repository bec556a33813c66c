import axios, { type AxiosAdapter } from 'axios';

/** The transport under the axios client. */
export type HttpAdapter = { send: AxiosAdapter };

export const nativeHttpAdapter: HttpAdapter = { send: (config) => axios.getAdapter('xhr')(config) };
