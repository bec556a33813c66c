import type { MapShape } from '../../types/geometry';
import type {
  ColumnMap,
  ConfirmRequest,
  ImportDetails,
  ImportJob,
  ImportShape,
} from '../../types/import';
import { ApiError } from './apiError';
import type { ApiClient } from './client';
import type { FileUploader, UploadOptions } from './upload';

const MAX_ARCHIVE_BYTES = 50 * 1024 * 1024;
// The outlines of 20,000 parcels are about 2 MB on the wire.
const SHAPES_TIMEOUT_MS = 60_000;

export async function uploadArchive(
  uploadFile: FileUploader,
  projectId: string,
  options: Omit<UploadOptions, 'path'>,
): Promise<ImportJob> {
  if (options.file.sizeInBytes > MAX_ARCHIVE_BYTES) throw new ApiError('uploadTooLarge');
  // The native upload names the part after the picker's cached copy, not after the user's file.
  const path = `/projects/${projectId}/import?fileName=${encodeURIComponent(options.file.name)}`;
  try {
    return await uploadFile<ImportJob>({ ...options, path });
  } catch (error) {
    // A reverse proxy answers 413 with a body of its own.
    throw error instanceof ApiError && error.status === 413
      ? new ApiError('uploadTooLarge')
      : error;
  }
}

export async function fetchLatestJob(api: ApiClient, projectId: string): Promise<ImportJob | null> {
  return (await api.get<ImportJob | null>(`/projects/${projectId}/import`)).data;
}

export async function fetchImportDetails(api: ApiClient, jobId: string): Promise<ImportDetails> {
  return (await api.get<ImportDetails>(`/imports/${jobId}/details`)).data;
}

export async function fetchImportShapes(api: ApiClient, jobId: string): Promise<MapShape[]> {
  const options = { timeout: SHAPES_TIMEOUT_MS };
  const { data } = await api.get<ImportShape[]>(`/imports/${jobId}/shapes`, options);
  return data.map((shape) => ({ ...shape, id: String(shape.row) }));
}

export async function saveColumnMap(
  api: ApiClient,
  jobId: string,
  columnMap: ColumnMap,
): Promise<ImportJob> {
  return (await api.put<ImportJob>(`/imports/${jobId}/column-map`, columnMap)).data;
}

export async function confirmJob(
  api: ApiClient,
  jobId: string,
  request: ConfirmRequest,
): Promise<ImportJob> {
  return (await api.post<ImportJob>(`/imports/${jobId}/confirm`, request)).data;
}

export async function discardJob(api: ApiClient, jobId: string): Promise<ImportJob> {
  return (await api.delete<ImportJob>(`/imports/${jobId}`)).data;
}
