import type { FilesAdapter, UploadRequest, UploadResponse } from '../../adapters/files';
import { parseJson } from '../parseJson';
import { ApiError, createResponseError } from './apiError';
import type { TokenProvider } from './client';

export type UploadOptions = Pick<UploadRequest, 'file' | 'signal' | 'onProgress'> & {
  path: string;
};

/** Resolves with the parsed response body and rejects with an `ApiError`. */
export type FileUploader = <ResponseBody>(options: UploadOptions) => Promise<ResponseBody>;

type UploaderOptions = { apiUrl: string; files: FilesAdapter; tokens: TokenProvider };

/** The native upload streams from disk and bypasses axios, so it handles a 401 itself. */
export function createFileUploader({ apiUrl, files, tokens }: UploaderOptions): FileUploader {
  async function sendFile(memberUid: string, options: UploadOptions): Promise<UploadResponse> {
    const { path, ...request } = options;
    const accessToken = await tokens.getAccessToken(memberUid);
    if (request.signal.aborted) throw new ApiError('cancelled');
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await files
      .uploadFile({ ...request, url: apiUrl + path, headers })
      .catch(() => {
        throw new ApiError(request.signal.aborted ? 'cancelled' : 'networkError');
      });
    if (response.status === 401) tokens.discardAccessToken(accessToken);
    return response;
  }

  return async <ResponseBody>(options: UploadOptions) => {
    const memberUid = tokens.getMemberUid();
    if (memberUid === null) throw new ApiError('sessionChanged');
    let response = await sendFile(memberUid, options);
    if (response.status === 401) response = await sendFile(memberUid, options);

    const body = parseJson(response.body);
    if (response.status >= 300 || body === null) throw createResponseError(response.status, body);
    return body as ResponseBody;
  };
}
