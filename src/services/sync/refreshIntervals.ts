import type { Role } from '../../types/session';

/** The shortest time between two requests that live signals prompt. */
type RefreshIntervals = {
  openProjectMs: number;
  projectListMs: number;
  otherProjectMs: number;
  /** Keeps the phones that received the same signal from requesting at the same moment. */
  maxJitterMs: number;
};

/**
 * A busy project signals all of its phones several times a second. Operators are many and receive
 * their own changes in the sync response, so they refresh less often.
 */
export function getRefreshIntervals(role: Role | null): RefreshIntervals {
  return role === 'operator'
    ? { openProjectMs: 5000, projectListMs: 15_000, otherProjectMs: 30_000, maxJitterMs: 3000 }
    : { openProjectMs: 1000, projectListMs: 3000, otherProjectMs: 30_000, maxJitterMs: 0 };
}
