import type { ParcelShape, ParcelStatus } from '../types/parcel';
import { addToTally, createTally, type StatusTally } from './progress';
import { mapStatuses, PARCEL_STATUSES } from './status';

/** Work in hand comes first, and finished work last. */
const GROUP_ORDER: ParcelStatus[] = ['started', 'scheduled', 'received', 'completed'];

/** Returns the parcel's status, or undefined to leave it out. */
export type GetGroup = (parcelId: string) => ParcelStatus | undefined;

export type ParcelGroups = {
  /** Every candidate, in display order. */
  shapes: readonly ParcelShape[];
  ranksById: ReadonlyMap<string, number>;
  members: Record<ParcelStatus, readonly ParcelShape[]>;
  tally: StatusTally;
};

/** A status stands for the header of its group. */
export type ParcelListItem = ParcelStatus | ParcelShape;

export function groupParcels(shapes: readonly ParcelShape[], getGroup: GetGroup): ParcelGroups {
  const ranksById = new Map<string, number>();
  const members = mapStatuses((): ParcelShape[] => []);
  const tally = createTally();
  shapes.forEach((shape, rank) => {
    ranksById.set(shape.id, rank);
    const status = getGroup(shape.id);
    if (!status) return;
    members[status].push(shape);
    addToTally(tally, { status, areaM2: shape.areaM2 }, 1);
  });
  return { shapes, ranksById, members, tally };
}

/** Returns the index in the group at which the parcel with `rank` is, or would be inserted. */
function findSortedIndex(groups: ParcelGroups, status: ParcelStatus, rank: number): number {
  const members = groups.members[status];
  let [low, high] = [0, members.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (groups.ranksById.get(members[middle]!.id)! < rank) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Moves one parcel to its current group without visiting the others. */
export function regroupParcel(
  groups: ParcelGroups,
  parcelId: string,
  getGroup: GetGroup,
): ParcelGroups {
  const rank = groups.ranksById.get(parcelId);
  if (rank === undefined) return groups;
  const shape = groups.shapes[rank]!;
  const currentStatus = getGroup(parcelId);

  let result = groups;
  for (const status of PARCEL_STATUSES) {
    const index = findSortedIndex(groups, status, rank);
    const isMember = groups.members[status][index] === shape;
    if (isMember === (status === currentStatus)) continue;

    const members = groups.members[status].slice();
    if (isMember) members.splice(index, 1);
    else members.splice(index, 0, shape);
    const tally = { ...result.tally, [status]: { ...result.tally[status] } };
    addToTally(tally, { status, areaM2: shape.areaM2 }, isMember ? -1 : 1);
    result = { ...result, members: { ...result.members, [status]: members }, tally };
  }
  return result;
}

export function flattenGroups({ members }: ParcelGroups): ParcelListItem[] {
  return GROUP_ORDER.reduce<ParcelListItem[]>(
    (items, status) => (members[status].length > 0 ? items.concat(status, members[status]) : items),
    [],
  );
}
