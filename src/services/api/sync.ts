import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { ParcelPage } from '../../types/parcel';
import type { Project } from '../../types/project';
import type { Directory, QueueItem, SyncResult } from '../../types/sync';
import { ApiError } from './apiError';
import type { ApiClient } from './client';

/** Pins the request to one member's token, and leaves retries to the sync engine's backoff. */
function createConfig(memberUid: string): AxiosRequestConfig {
  return { memberUid, 'axios-retry': { retries: 0 } };
}

/** A captive portal answers 200 with its own page, which must not be stored as data. */
function readData<T>({ data, status }: AxiosResponse<T>, getList: (data: T) => unknown): T {
  if (data && Array.isArray(getList(data))) return data;
  throw new ApiError('unexpectedResponse', status);
}

export async function fetchProjects(api: ApiClient, memberUid: string): Promise<Project[]> {
  return readData(await api.get<Project[]>('/projects', createConfig(memberUid)), (data) => data);
}

export async function fetchDirectory(api: ApiClient, memberUid: string): Promise<Directory> {
  const response = await api.get<Directory>('/directory', createConfig(memberUid));
  return readData(response, ({ members }) => members);
}

export async function fetchParcelPage(
  api: ApiClient,
  request: { memberUid: string; projectId: string; since: string | null },
): Promise<ParcelPage> {
  const response = await api.get<ParcelPage>(`/projects/${request.projectId}/parcels`, {
    ...createConfig(request.memberUid),
    params: { since: request.since ?? undefined },
  });
  return readData(response, ({ parcels }) => parcels);
}

export async function postQueueItems(
  api: ApiClient,
  request: { memberUid: string; items: QueueItem[] },
): Promise<SyncResult[]> {
  const config = createConfig(request.memberUid);
  return readData(await api.post<SyncResult[]>('/sync', request.items, config), (data) => data);
}
