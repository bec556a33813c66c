import axios from 'axios';

import type {
  FilesAdapter,
  PickedFile,
  UploadRequest,
  UploadResponse,
} from '../../src/adapters/files';

export class PreviewFilesAdapter implements FilesAdapter {
  pickZipFile(): Promise<PickedFile | null> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, sizeInBytes: file.size } : null,
        );
      });
      input.click();
    });
  }

  async uploadFile({
    url,
    file,
    headers,
    signal,
    onProgress,
  }: UploadRequest): Promise<UploadResponse> {
    const form = new FormData();
    form.append('file', await (await fetch(file.uri)).blob(), file.name);
    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status: response.status, body: response.data };
  }
}
