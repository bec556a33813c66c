type Throttle = {
  /** Runs `callback` after the jitter, or once the interval of an earlier call with `key` ends. */
  run(key: string, intervalMs: number, callback: () => void): void;
  cancelAll(): void;
};

type Interval = { timer: ReturnType<typeof setTimeout>; isCallPending: boolean };

/** Each run waits a random time of up to `maxJitterMs`. */
export function createThrottle(maxJitterMs: number): Throttle {
  const intervalsByKey = new Map<string, Interval>();
  let isCancelled = false;

  function run(key: string, intervalMs: number, callback: () => void): void {
    const currentInterval = intervalsByKey.get(key);
    if (currentInterval) currentInterval.isCallPending = true;
    if (currentInterval || isCancelled) return;

    const timer = setTimeout(startInterval, Math.random() * maxJitterMs, key, intervalMs, callback);
    intervalsByKey.set(key, { timer, isCallPending: false });
  }

  function startInterval(key: string, intervalMs: number, callback: () => void): void {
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
