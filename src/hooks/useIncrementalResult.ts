import { useEffect, useMemo, useState } from 'react';

import { type IncrementalTask, scheduleTask } from '../domain/incrementalTask';

/**
 * Returns the result of the task that the memoised `createTask` builds. A single-step task
 * completes during the render. While a longer one runs, the previous result, or null, is returned.
 */
export function useIncrementalResult<Result>(
  createTask: () => IncrementalTask<Result>,
): Result | null {
  const { task, firstStep } = useMemo(() => {
    const startedTask = createTask();
    return { task: startedTask, firstStep: startedTask.next() };
  }, [createTask]);
  const [latest, setLatest] = useState<{ task: typeof task; result: Result } | null>(null);

  if (firstStep.done && latest?.task !== task) setLatest({ task, result: firstStep.value });

  const isComplete = latest?.task === task;
  useEffect(() => {
    if (isComplete) return undefined;
    return scheduleTask(task, (result) => setLatest({ task, result }));
  }, [task, isComplete]);

  return firstStep.done ? firstStep.value : (latest?.result ?? null);
}
