import { useStore } from 'zustand';

import { useSyncEngine } from '../../stores/useSyncEngine';

/** True once the project has been deleted, or has left a collaborator's scope. */
export function useIsProjectUnavailable(projectId: string): boolean {
  return useStore(
    useSyncEngine().data.projectList.store,
    ({ loadState, projects }) =>
      loadState === 'ready' && !projects.some(({ id }) => id === projectId),
  );
}
