import type {
  AssignmentCandidates,
  AssignmentRequest,
  BulkChangeResult,
  StatusChangePreview,
  StatusChangePreviewRequest,
  StatusChangeRequest,
} from '../../types/assignment';
import type { ApiClient } from './client';

export async function fetchAssignmentCandidates(
  api: ApiClient,
  projectId: string,
): Promise<AssignmentCandidates> {
  return (await api.get<AssignmentCandidates>(`/projects/${projectId}/assignment-candidates`)).data;
}

export async function assignParcels(
  api: ApiClient,
  projectId: string,
  request: AssignmentRequest,
): Promise<BulkChangeResult> {
  return (await api.post<BulkChangeResult>(`/projects/${projectId}/assignments`, request)).data;
}

export async function previewStatusChange(
  api: ApiClient,
  projectId: string,
  request: StatusChangePreviewRequest,
): Promise<StatusChangePreview> {
  const path = `/projects/${projectId}/status-changes/preview`;
  return (await api.post<StatusChangePreview>(path, request)).data;
}

export async function changeStatuses(
  api: ApiClient,
  projectId: string,
  request: StatusChangeRequest,
): Promise<BulkChangeResult> {
  return (await api.post<BulkChangeResult>(`/projects/${projectId}/status-changes`, request)).data;
}
