import { isConnectionError } from '../api/apiError';

export type SyncTask = {
  /** Requests with the same key are merged. */
  key: string;
  /** The lowest number runs first. */
  getPriority(): number;
  /** Makes at most one request. With `hasMore` it runs again, after any task that outranks it. */
  run(): Promise<{ hasMore: boolean }>;
  onError?(error: unknown): void;
};

export type Scheduler = {
  /** Resolves when a run that began after this call has finished or failed. It never rejects. */
  requestTask(task: SyncTask): Promise<void>;
  /** Retries the failed tasks at once and restarts the backoff. */
  retryNow(): void;
  stop(): void;
};

type SchedulerListeners = {
  onBusy(): void;
  onTaskError(error: unknown): void;
  onIdle(hasFailedTasks: boolean): void;
};

type TaskRequest = { task: SyncTask; resolvers: (() => void)[] };

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Runs one task at a time, so that responses are applied in the order the server produced them. */
export function createScheduler(listeners: SchedulerListeners): Scheduler {
  const requests = new Map<string, TaskRequest>();
  const failedTasks = new Map<string, SyncTask>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isRunning = false;
  let isStopped = false;

  function addRequest({ task, resolvers }: TaskRequest): void {
    const waitingResolvers = requests.get(task.key)?.resolvers ?? [];
    requests.set(task.key, { task, resolvers: [...waitingResolvers, ...resolvers] });
    failedTasks.delete(task.key);
    if (!isRunning) void runRequests();
  }

  function takeNextRequest(): TaskRequest {
    const request = [...requests.values()].reduce((best, candidate) =>
      candidate.task.getPriority() < best.task.getPriority() ? candidate : best,
    );
    requests.delete(request.task.key);
    return request;
  }

  function resolveRequest({ resolvers }: TaskRequest): void {
    resolvers.forEach((resolve) => resolve());
  }

  function retryFailedTasks(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    [...failedTasks.values()].forEach((task) => addRequest({ task, resolvers: [] }));
  }

  function failRequest(request: TaskRequest, error: unknown): void {
    requests.delete(request.task.key);
    failedTasks.set(request.task.key, request.task);
    request.task.onError?.(error);
    resolveRequest(request);
  }

  function handleError(request: TaskRequest, error: unknown): void {
    listeners.onTaskError(error);
    // Without a connection, each waiting task would only spend another timeout.
    const affectedRequests = [...requests.values()].filter(
      ({ task }) => isConnectionError(error) || task.key === request.task.key,
    );
    [request, ...affectedRequests].forEach((affected) => failRequest(affected, error));
    if (retryTimer !== undefined) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(retryFailedTasks, delayMs);
  }

  async function runRequest(request: TaskRequest): Promise<void> {
    try {
      const { hasMore } = await request.task.run();
      if (hasMore && !isStopped) addRequest(request);
      else resolveRequest(request);
    } catch (error) {
      if (isStopped) resolveRequest(request);
      else handleError(request, error);
    }
  }

  async function runRequests(): Promise<void> {
    isRunning = true;
    listeners.onBusy();
    // Lets the requests of the current tick arrive, so that their priorities decide the order.
    await Promise.resolve();
    while (requests.size > 0) await runRequest(takeNextRequest());
    isRunning = false;
    if (failedTasks.size === 0) retryCount = 0;
    if (!isStopped) listeners.onIdle(failedTasks.size > 0);
  }

  return {
    requestTask: (task) =>
      new Promise((resolve) =>
        isStopped ? resolve() : addRequest({ task, resolvers: [resolve] }),
      ),

    retryNow() {
      retryCount = 0;
      retryFailedTasks();
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      requests.forEach(resolveRequest);
      requests.clear();
      failedTasks.clear();
    },
  };
}
