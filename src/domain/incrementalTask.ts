/** A computation that yields between steps, each short enough not to block a touch. */
export type IncrementalTask<Result> = Generator<void, Result, void>;

/** Calls `processBatch` for consecutive slices of `items`. A single batch needs no extra step. */
export function* processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void,
): IncrementalTask<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) yield;
    processBatch(items.slice(start, start + batchSize));
  }
}

/** Runs each remaining step of `task` in its own macrotask. Returns a function that cancels it. */
export function scheduleTask<Result>(
  task: IncrementalTask<Result>,
  onComplete: (result: Result) => void,
): () => void {
  let timer = setTimeout(function runStep() {
    const step = task.next();
    if (step.done) onComplete(step.value);
    else timer = setTimeout(runStep);
  });
  return () => clearTimeout(timer);
}
