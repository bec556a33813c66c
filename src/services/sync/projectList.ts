import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyStatusMoves } from '../../domain/progress';
import type { Project } from '../../types/project';
import type { QueueEntry } from '../../types/sync';
import type { CacheStorage } from '../storage/cacheStorage';
import type { Queue } from './queue';

/** A project whose progress includes the pending changes. */
export type DisplayedProject = Project & {
  /** True when all of its parcels are stored, so that it opens without a connection. */
  isOnDevice: boolean;
  pendingCount: number;
};

export type ProjectListState = {
  projects: readonly DisplayedProject[];
  /** "failed" means that there is no list to show, not even a stored one. */
  loadState: 'loading' | 'ready' | 'failed';
  /** Why the latest refresh failed; null once one succeeds. */
  error: unknown;
};

export type ProjectList = {
  store: StoreApi<ProjectListState>;
  getServerProjects(): readonly Project[];
  setServerProjects(projects: readonly Project[]): void;
  /** Adds acknowledged changes to the server's figures, so progress holds until the next refresh. */
  includeEntries(entries: readonly QueueEntry[]): void;
  setError(error: unknown): void;
  /** Recomputes the list after the queue or the stored projects have changed. */
  publishProjects(): void;
};

function applyEntries(project: Project, entries: readonly QueueEntry[]): Project {
  const moves = entries.flatMap(({ projectId, statusMove }) =>
    projectId === project.id && statusMove ? [statusMove] : [],
  );
  return applyStatusMoves(project, moves);
}

export function createProjectList(queue: Queue, cacheStorage: CacheStorage): ProjectList {
  const store = createStore<ProjectListState>(() => ({
    projects: [],
    loadState: 'loading',
    error: null,
  }));
  let serverProjects: readonly Project[] | null = null;

  function publishProjects(): void {
    if (!serverProjects) return;
    const { pendingEntries } = queue.store.getState();
    const { manifests } = cacheStorage.store.getState();
    const projects = serverProjects.map((project) => ({
      ...applyEntries(project, pendingEntries),
      isOnDevice: manifests[project.id]?.isComplete ?? false,
      pendingCount: pendingEntries.filter(({ projectId }) => projectId === project.id).length,
    }));
    store.setState({ projects, loadState: 'ready' });
  }

  return {
    store,
    publishProjects,
    getServerProjects: () => serverProjects ?? [],

    setServerProjects(projects) {
      serverProjects = projects;
      publishProjects();
      store.setState({ error: null });
    },

    includeEntries(entries) {
      serverProjects &&= serverProjects.map((project) => applyEntries(project, entries));
    },

    setError(error) {
      store.setState({ error, loadState: serverProjects ? 'ready' : 'failed' });
    },
  };
}
