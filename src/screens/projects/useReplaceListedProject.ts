import { useSyncEngine } from '../../stores/useSyncEngine';
import type { Project } from '../../types/project';

/**
 * Shows a saved project in the list at once, or removes a deleted one (null). The refresh that
 * follows can wait behind a long download, or fail.
 */
export function useReplaceListedProject(): (projectId: string, project: Project | null) => void {
  const { data, refreshProjects } = useSyncEngine();

  return (projectId, project) => {
    const projects = [...data.projectList.getServerProjects()];
    const index = projects.findIndex(({ id }) => id === projectId);
    const replacements = project ? [project] : [];
    if (index === -1) projects.unshift(...replacements);
    else projects.splice(index, 1, ...replacements);
    data.projectList.setServerProjects(projects);
    void refreshProjects();
  };
}
