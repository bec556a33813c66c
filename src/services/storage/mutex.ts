export type Mutex = { runExclusive<T>(operation: () => Promise<T>): Promise<T> };

/** Runs operations one at a time, in call order. */
export function createMutex(): Mutex {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(operation) {
      const result = previousOperation.then(operation);
      previousOperation = result.catch(() => undefined);
      return result;
    },
  };
}
