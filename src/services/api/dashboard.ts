import type { DashboardScope, ProjectProgress } from '../../types/dashboard';
import type { ApiClient } from './client';

export async function fetchDashboard(
  api: ApiClient,
  scope: DashboardScope,
): Promise<ProjectProgress[]> {
  return (await api.get<{ projects: ProjectProgress[] }>('/dashboard', { params: scope })).data
    .projects;
}
