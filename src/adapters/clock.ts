export type ClockAdapter = {
  /** Returns the device time in milliseconds since the epoch. */
  now(): number;
};

export const nativeClockAdapter: ClockAdapter = { now: () => Date.now() };
