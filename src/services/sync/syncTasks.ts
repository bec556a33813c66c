import { hasTeamAccess } from '../../domain/membership';
import { COMPLETE_PERCENT } from '../../domain/progress';
import type { Project } from '../../types/project';
import { hasApiStatus } from '../api/apiError';
import { fetchDirectory, fetchProjects } from '../api/sync';
import { flushQueueBatch } from './flushQueue';
import type { MemberData } from './memberData';
import { discardProject, pullParcelPage } from './pullParcels';
import type { Scheduler, SyncTask } from './scheduler';

/** Each resolves when its work has finished or failed. Failed work is retried with backoff. */
export type SyncTasks = {
  flushQueue(): Promise<void>;
  pullParcels(projectId: string): Promise<void>;
  /** Pulls the project, if the device keeps it up to date. */
  pullIfKept(projectId: string): void;
  refreshProjects(): Promise<void>;
  refreshDirectory(): Promise<void>;
  /** Does all of the above. The pulls of projects that are not open continue afterwards. */
  syncAll(): Promise<void>;
};

const PRIORITIES = { flush: 0, projects: 1, openProject: 2, directory: 3, otherProject: 4 };
const DONE = { hasMore: false };

export function createSyncTasks(
  data: MemberData,
  scheduler: Scheduler,
  onFlushed: () => void,
): SyncTasks {
  const { api, cacheStorage, member, projectList, queue, statusStore } = data;
  const memberUid = member.uid;
  const pulledProjectIds = new Set<string>();

  function requestTask(task: SyncTask): Promise<void> {
    if (!hasTeamAccess(member)) return Promise.resolve();
    return scheduler.requestTask({ ...task, run: () => data.open().then(task.run) });
  }

  function hasPendingEntries(): boolean {
    return queue.store.getState().pendingEntries.length > 0;
  }

  function isProjectOpen(projectId: string): boolean {
    return (data.parcelsByProjectId.get(projectId)?.observerCount ?? 0) > 0;
  }

  function isProjectKept({ id, progressPercent }: Project): boolean {
    return progressPercent !== COMPLETE_PERCENT || id in cacheStorage.store.getState().manifests;
  }

  function flushQueue(): Promise<void> {
    return requestTask({
      key: 'flush',
      getPriority: () => PRIORITIES.flush,
      onError(flushError) {
        if (hasPendingEntries()) statusStore.setState({ flushError });
      },
      async run() {
        if (!hasPendingEntries()) return DONE;
        const result = await flushQueueBatch(data);
        statusStore.setState({ flushError: null });
        onFlushed();
        return result;
      },
    });
  }

  function pullParcels(projectId: string): Promise<void> {
    const parcels = data.getProjectParcels(projectId);
    pulledProjectIds.add(projectId);
    return requestTask({
      key: `parcels:${projectId}`,
      getPriority: () => PRIORITIES[isProjectOpen(projectId) ? 'openProject' : 'otherProject'],
      onError: (error) => parcels.publishError(error),
      async run() {
        try {
          return await pullParcelPage(data, projectId);
        } catch (error) {
          if (!hasApiStatus(error, 404)) throw error;
          await discardProject(data, projectId);
          return DONE;
        }
      },
    });
  }

  async function updateProjects(): Promise<typeof DONE> {
    const projects = await data.awaitResponse(fetchProjects(api, memberUid));
    projectList.setServerProjects(projects);
    await data.saveRecord('projects', projects);
    for (const storedId of Object.keys(cacheStorage.store.getState().manifests)) {
      if (!projects.some(({ id }) => id === storedId)) await discardProject(data, storedId);
    }
    for (const { id } of projects.filter(isProjectKept)) {
      if (!pulledProjectIds.has(id)) void pullParcels(id);
    }
    return DONE;
  }

  function refreshProjects(): Promise<void> {
    return requestTask({
      key: 'projects',
      getPriority: () => PRIORITIES.projects,
      onError: projectList.setError,
      run: updateProjects,
    });
  }

  function refreshDirectory(): Promise<void> {
    return requestTask({
      key: 'directory',
      getPriority: () => PRIORITIES.directory,
      async run() {
        const directory = await data.awaitResponse(fetchDirectory(api, memberUid));
        data.directoryStore.setState(directory);
        await data.saveRecord('directory', directory);
        return DONE;
      },
    });
  }

  return {
    flushQueue,
    pullParcels,
    refreshProjects,
    refreshDirectory,

    pullIfKept(projectId) {
      const project = projectList.getServerProjects().find(({ id }) => id === projectId);
      if (project && isProjectKept(project)) void pullParcels(projectId);
    },

    async syncAll() {
      pulledProjectIds.clear();
      scheduler.retryNow();
      const openPulls = [...data.parcelsByProjectId.keys()].filter(isProjectOpen).map(pullParcels);
      await Promise.all([flushQueue(), refreshProjects(), refreshDirectory(), ...openPulls]);
    },
  };
}
