import type { Role } from '../../types/session';

/** The shortest time between two requests that live signals prompt. The first one is immediate. */
type RefreshIntervals = {
  openProjectMs: number;
  projectListMs: number;
  otherProjectMs: number;
};

/**
 * A busy project signals all of its phones several times a second. Operators are many and receive
 * their own changes in the sync response, so they refresh less often.
 */
export function getRefreshIntervals(role: Role | null): RefreshIntervals {
  return role === 'operator'
    ? { openProjectMs: 5000, projectListMs: 15_000, otherProjectMs: 30_000 }
    : { openProjectMs: 1000, projectListMs: 3000, otherProjectMs: 30_000 };
}
