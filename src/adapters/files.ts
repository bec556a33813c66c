import * as DocumentPicker from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';

export type PickedFile = { uri: string; name: string; sizeInBytes: number };

export type UploadRequest = {
  url: string;
  file: PickedFile;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress(fraction: number): void;
};

export type UploadResponse = { status: number; body: string };

export type FilesAdapter = {
  /** Resolves with null when the user closes the picker. */
  pickZipFile(): Promise<PickedFile | null>;
  /**
   * Posts the file as the multipart field `file`. Resolves on any HTTP status; rejects on a
   * network failure or when `signal` aborts.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
};

// Messengers and mail apps often save a zip under the generic binary type.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const nativeFilesAdapter: FilesAdapter = {
  async pickZipFile() {
    const result = await DocumentPicker.getDocumentAsync({ type: ZIP_MIME_TYPES });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      sizeInBytes: asset.size ?? new File(asset.uri).size,
    };
  },
  uploadFile: ({ url, file, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/zip',
      // The default session on iOS waits for a connection for days instead of rejecting.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
