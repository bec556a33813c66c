import { useState } from 'react';

import { groupParcels, type ParcelGroups, regroupParcel } from '../../../domain/parcelGroups';
import { useMember } from '../../../stores/useSession';
import type { ParcelShape, ParcelStatus } from '../../../types/parcel';
import type { FieldParcels } from '../useFieldParcels';

type GroupsState = { groups: ParcelGroups; version: FieldParcels['version']; scopeKey: string };

/** Groups everything for new `matches` or a new scope, and otherwise moves only what changed. */
export function useParcelGroups(
  matches: readonly ParcelShape[] | null,
  { version, getChangedIds, getShownParcel, isNarrowed }: FieldParcels,
): ParcelGroups | null {
  const { workTeamId } = useMember();
  const [state, setState] = useState<GroupsState | null>(null);
  if (!matches) return null;

  const scopeKey = `${isNarrowed}:${workTeamId}`;
  const previous = state?.groups.shapes === matches && state.scopeKey === scopeKey ? state : null;
  if (previous?.version === version) return previous.groups;

  const getGroup = (id: string): ParcelStatus | undefined => getShownParcel(id)?.status;
  const changedIds = previous && getChangedIds(previous.version);
  const groups =
    previous && changedIds
      ? changedIds.reduce((result, id) => regroupParcel(result, id, getGroup), previous.groups)
      : groupParcels(matches, getGroup);
  setState({ groups, version, scopeKey });
  return groups;
}
