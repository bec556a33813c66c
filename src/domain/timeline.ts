import type { Parcel, ParcelStatus } from '../types/parcel';
import { isHigherStatus, PARCEL_STATUSES } from './status';

/** `reachedAt` is undefined for a status that was skipped or has no event. */
type TimelineStep = { status: ParcelStatus; isReached: boolean; reachedAt?: string };

export function buildTimeline(parcel: Pick<Parcel, 'status' | 'history'>): TimelineStep[] {
  const standingEvents = parcel.history.filter(({ undone }) => !undone);
  return PARCEL_STATUSES.map((status) => {
    if (isHigherStatus(status, parcel.status)) return { status, isReached: false };
    const events = standingEvents.filter(({ to }) => to === status);
    // An event that lost a conflict stands in when the winner has been undone.
    const event = events.findLast(({ applied }) => applied) ?? events.at(-1);
    return { status, isReached: true, reachedAt: event?.at };
  });
}
