type Throttle = {
  /** Runs `callback` now, or at the end of the interval that an earlier call with `key` began. */
  run(key: string, intervalMs: number, callback: () => void): void;
  cancelAll(): void;
};

type Interval = { timer: ReturnType<typeof setTimeout>; isCallPending: boolean };

export function createThrottle(): Throttle {
  const intervalsByKey = new Map<string, Interval>();
  let isCancelled = false;

  function run(key: string, intervalMs: number, callback: () => void): void {
    const currentInterval = intervalsByKey.get(key);
    if (currentInterval) currentInterval.isCallPending = true;
    if (currentInterval || isCancelled) return;

    const timer = setTimeout(() => {
      intervalsByKey.delete(key);
      if (interval.isCallPending) run(key, intervalMs, callback);
    }, intervalMs);
    const interval = { timer, isCallPending: false };
    intervalsByKey.set(key, interval);
    callback();
  }

  return {
    run,
    cancelAll() {
      isCancelled = true;
      intervalsByKey.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
