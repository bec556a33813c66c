import type { Parcel, ParcelStatus, StatusEvent } from '../types/parcel';
import type { Member } from '../types/session';

export const PARCEL_STATUSES = ['received', 'scheduled', 'started', 'completed'] as const;

export function mapStatuses<T>(createValue: (status: ParcelStatus) => T): Record<ParcelStatus, T> {
  const entries = PARCEL_STATUSES.map((status) => [status, createValue(status)]);
  return Object.fromEntries(entries);
}

export function isHigherStatus(status: ParcelStatus, otherStatus: ParcelStatus): boolean {
  return PARCEL_STATUSES.indexOf(status) > PARCEL_STATUSES.indexOf(otherStatus);
}

export function getNextStatus(status: ParcelStatus): ParcelStatus | null {
  return PARCEL_STATUSES[PARCEL_STATUSES.indexOf(status) + 1] ?? null;
}

/** A change made from the current status applies; in a conflict, only a higher status does. */
export function isChangeApplicable(
  currentStatus: ParcelStatus,
  change: { from: ParcelStatus; to: ParcelStatus },
): boolean {
  if (change.from === currentStatus || isHigherStatus(change.to, currentStatus)) return true;
  // An equal backward change applies too, so that it stands if the other one is undone.
  return change.to === currentStatus && isHigherStatus(change.from, change.to);
}

/** An applied backward change sets the status, and every other remaining event only raises it. */
export function recomputeStatus(history: readonly StatusEvent[]): ParcelStatus {
  let status: ParcelStatus = 'received';
  for (const { from, to, applied, undone } of history) {
    const isAppliedBackward = applied && from !== null && isHigherStatus(from, to);
    if (!undone && (isAppliedBackward || isHigherStatus(to, status))) status = to;
  }
  return status;
}

/** True when the parcel is assigned to the member, or to their work team and nobody else. */
export function isOwnParcel(
  parcel: Pick<Parcel, 'assignee' | 'assignedTeam'>,
  member: Pick<Member, 'uid' | 'workTeamId'>,
): boolean {
  if (parcel.assignee !== null) return parcel.assignee === member.uid;
  return parcel.assignedTeam !== null && parcel.assignedTeam === member.workTeamId;
}
