import { useStore } from 'zustand';

import type { DisplayedProject, ProjectListState } from '../services/sync/projectList';
import { useSyncEngine } from './useSyncEngine';

export function useProjects(): ProjectListState {
  return useStore(useSyncEngine().data.projectList.store);
}

/** Undefined until the list has loaded, and after the project is deleted. */
export function useProject(projectId: string | undefined): DisplayedProject | undefined {
  return useStore(useSyncEngine().data.projectList.store, ({ projects }) =>
    projects.find(({ id }) => id === projectId),
  );
}
