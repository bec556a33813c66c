import type { Unsubscribe } from '../../types/subscription';
import { ApiError, isConnectionError } from '../api/apiError';
import type { LiveEvent } from '../live/liveUpdates';
import { MemberData, type MemberDataOptions } from './memberData';
import { createParcelActions, type ParcelActions } from './parcelActions';
import { getRefreshIntervals } from './refreshIntervals';
import { createScheduler } from './scheduler';
import { createSyncTasks, type SyncTasks } from './syncTasks';
import { createThrottle } from './throttle';

export type SyncEngine = SyncTasks & {
  data: MemberData;
  /** Loads the project from storage, pulls it, and keeps it live until the result is called. */
  observeProject(projectId: string): Unsubscribe;
  createActions(projectId: string): ParcelActions;
  handleLiveEvent(event: LiveEvent): void;
  stop(): void;
};

export function createSyncEngine(options: MemberDataOptions): SyncEngine {
  const data = new MemberData(options);
  const { adapters, queue, statusStore } = data;
  const intervals = getRefreshIntervals(data.member.role);
  const throttle = createThrottle(intervals.maxJitterMs);
  const scheduler = createScheduler({
    onBusy: () => statusStore.setState({ isSyncing: true }),
    onTaskError: handleError,
    onIdle: handleIdle,
  });
  const tasks = createSyncTasks(data, scheduler, refreshProjectsSoon);
  let lastOpenedProjectId: string | null = null;

  function handleError(error: unknown): void {
    if (error instanceof ApiError) statusStore.setState({ isOnline: !isConnectionError(error) });
    else adapters.crashReporter.reportError(error);
  }

  function handleIdle(hasFailedTasks: boolean): void {
    statusStore.setState({ isSyncing: false });
    unloadUnusedProjects();
    if (hasFailedTasks || !statusStore.getState().isOnline) return;
    const lastSyncAtMs = adapters.clock.now();
    statusStore.setState({ lastSyncAtMs });
    void data.saveRecord('lastSyncAtMs', lastSyncAtMs);
  }

  /** An admin's device can store more projects than fit in memory. */
  function unloadUnusedProjects(): void {
    const usedIds = queue.store.getState().pendingEntries.map(({ projectId }) => projectId);
    for (const [projectId, parcels] of data.parcelsByProjectId) {
      const isUsed = projectId === lastOpenedProjectId || usedIds.includes(projectId);
      if (!isUsed && parcels.observerCount === 0 && parcels.isLoaded()) parcels.unload();
    }
  }

  function refreshProjectsSoon(): void {
    throttle.run('projects', intervals.projectListMs, tasks.refreshProjects);
  }

  function pullParcelsSoon(projectId: string): void {
    if (data.getProjectParcels(projectId).observerCount > 0) {
      throttle.run(`open:${projectId}`, intervals.openProjectMs, () =>
        tasks.pullParcels(projectId),
      );
    } else {
      throttle.run(projectId, intervals.otherProjectMs, () => tasks.pullIfKept(projectId));
    }
  }

  const unsubscribeFromQueue = queue.store.subscribe((state, previous) => {
    if (state.pendingEntries.length > previous.pendingEntries.length) void tasks.flushQueue();
  });
  data.open().catch(handleError);

  return {
    ...tasks,
    data,

    observeProject(projectId) {
      const parcels = data.getProjectParcels(projectId);
      lastOpenedProjectId = projectId;
      parcels.observerCount += 1;
      if (parcels.observerCount === 1) {
        // The stored copy must not wait for a request that is in flight.
        parcels.load().catch((error: unknown) => parcels.publishError(error));
        void tasks.pullParcels(projectId);
      }
      return () => {
        parcels.observerCount -= 1;
      };
    },

    createActions: (projectId) => createParcelActions(data, projectId),

    handleLiveEvent({ type, projectId }) {
      if (type === 'ready' || type === 'team') void tasks.syncAll();
      if (type === 'project') void tasks.refreshProjects();
      if (type === 'parcels') refreshProjectsSoon();
      if (projectId && (type === 'parcels' || type === 'project')) pullParcelsSoon(projectId);
    },

    stop() {
      unsubscribeFromQueue();
      scheduler.stop();
      throttle.cancelAll();
      data.close();
    },
  };
}
