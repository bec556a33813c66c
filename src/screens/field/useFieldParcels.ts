import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { isOwnParcel } from '../../domain/status';
import { useHeldValue } from '../../hooks/useHeldValue';
import type { ProjectParcelsState } from '../../services/sync/projectParcels';
import { useProjectParcels } from '../../stores/useParcels';
import { useMember } from '../../stores/useSession';
import type { DisplayedParcel, Progress } from '../../types/parcel';
import { useParcelScope } from './useParcelScope';

export type FieldParcels = ProjectParcelsState & {
  projectId: string;
  /** True when an admin has narrowed the project to their own parcels. */
  isNarrowed: boolean;
  /** The figures of the parcels that are shown. */
  shownProgress: Progress;
  /** Undefined for a parcel that is not shown. */
  getShownParcel(parcelId: string): DisplayedParcel | undefined;
};

/** The parcels that the Map and List tabs show. A tab in the background does no work for them. */
export function useFieldParcels(projectId: string): FieldParcels {
  const member = useMember();
  const [scope] = useParcelScope();
  const isHidden = !useIsFocused();
  const parcels = useHeldValue(useProjectParcels(projectId), isHidden);
  const isNarrowed = useHeldValue(member.role === 'admin' && scope === 'mine', isHidden);
  const { getParcel } = parcels;

  const getShownParcel = useCallback(
    (parcelId: string) => {
      const parcel = getParcel(parcelId);
      return parcel && (!isNarrowed || isOwnParcel(parcel, member)) ? parcel : undefined;
    },
    [getParcel, isNarrowed, member],
  );

  const shownProgress = isNarrowed ? parcels.ownProgress : parcels.progress;
  return { ...parcels, projectId, isNarrowed, shownProgress, getShownParcel };
}
