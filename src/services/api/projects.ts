import type {
  Project,
  ProjectCreationRequest,
  ProjectDeletionSummary,
  ProjectValues,
} from '../../types/project';
import { hasErrorCode } from './apiError';
import type { ApiClient } from './client';

export async function createProject(
  api: ApiClient,
  request: ProjectCreationRequest,
): Promise<Project> {
  return (await api.post<Project>('/projects', request)).data;
}

export async function updateProject(
  api: ApiClient,
  projectId: string,
  values: ProjectValues,
): Promise<Project> {
  return (await api.put<Project>(`/projects/${projectId}`, values)).data;
}

export async function fetchDeletionSummary(
  api: ApiClient,
  projectId: string,
): Promise<ProjectDeletionSummary> {
  return (await api.get<ProjectDeletionSummary>(`/projects/${projectId}/deletion-summary`)).data;
}

export async function deleteProject(api: ApiClient, projectId: string): Promise<void> {
  try {
    await api.delete(`/projects/${projectId}`);
  } catch (error) {
    // A retry after a lost response finds the project already deleted.
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}
