import type { Direction } from '../types/assignment';
import type { Parcel, ParcelStatus, Progress } from '../types/parcel';
import { addToTally, createTally, summarizeTally } from './progress';
import { isHigherStatus, PARCEL_STATUSES } from './status';

type Assignment = Pick<Parcel, 'assignee' | 'assignedTeam'>;

export const UNASSIGNED = 'unassigned';

/** `holderId` is a member's id, a work team's id, or `UNASSIGNED`. A null field matches all. */
export type ParcelFilter = { holderId: string | null; status: ParcelStatus | null };

export const EMPTY_FILTER: ParcelFilter = { holderId: null, status: null };

export type SelectionSummary = Progress & {
  parcelIds: string[];
  /** The number of selected parcels that the filter does not show. */
  hiddenCount: number;
  assignedCount: number;
  /** Set when every assigned parcel of the selection has the same holder. */
  soleHolderId: string | null;
};

/** Returns the assignee or, while there is none, the work team. */
export function getHolderId(parcel: Assignment): string {
  return parcel.assignee ?? parcel.assignedTeam ?? UNASSIGNED;
}

/** A work team's filter includes the parcels of its operators. */
export function matchesFilter(
  parcel: Assignment & Pick<Parcel, 'status'>,
  { holderId, status }: ParcelFilter,
): boolean {
  if (status !== null && parcel.status !== status) return false;
  return holderId === null || holderId === parcel.assignedTeam || holderId === getHolderId(parcel);
}

/** Omits the ids that `getParcel` no longer knows. */
export function summarizeSelection(
  selectedIds: ReadonlySet<string>,
  getParcel: (parcelId: string) => Parcel | undefined,
  filter: ParcelFilter,
): SelectionSummary {
  const tally = createTally();
  const parcelIds: string[] = [];
  const holderIds = new Set<string>();
  let hiddenCount = 0;
  let assignedCount = 0;
  selectedIds.forEach((parcelId) => {
    const parcel = getParcel(parcelId);
    if (!parcel) return;
    parcelIds.push(parcelId);
    addToTally(tally, parcel, 1);
    if (!matchesFilter(parcel, filter)) hiddenCount += 1;
    const holderId = getHolderId(parcel);
    if (holderId === UNASSIGNED) return;
    holderIds.add(holderId);
    assignedCount += 1;
  });
  const [soleHolderId = null] = holderIds.size === 1 ? holderIds : [];
  return { ...summarizeTally(tally), parcelIds, hiddenCount, assignedCount, soleHolderId };
}

/** Counts the parcels that reach `to` by moving in `direction`. */
export function countMovingParcels(
  totals: Progress['statusTotals'],
  to: ParcelStatus,
  direction: Direction,
): number {
  return PARCEL_STATUSES.filter((status) =>
    direction === 'forward' ? isHigherStatus(to, status) : isHigherStatus(status, to),
  ).reduce((count, status) => count + totals[status].parcelCount, 0);
}
