import { useCallback, useEffect, useRef, useState } from 'react';

import type { ParcelMapProps } from '../../../components/map/ParcelMap';
import type { ParcelMapHandle } from '../../../components/map/useParcelMap';
import { isOwnParcel } from '../../../domain/status';
import { useMember } from '../../../stores/useSession';
import type { ParcelShape, ParcelStatus } from '../../../types/parcel';
import { type FieldParcels, useFieldParcels } from '../useFieldParcels';
import { type ParcelSelection, useParcelSelection } from '../useParcelSelection';
import { getControlsHeight, type MapControlsProps } from './MapControls';
import { useLocateMe } from './useLocateMe';

type MapScreenModel = {
  parcels: FieldParcels;
  selection: ParcelSelection;
  mapProps: ParcelMapProps<ParcelShape>;
  controlProps: Omit<MapControlsProps, 'onShowList'>;
};

export function useMapScreen(projectId: string): MapScreenModel {
  const member = useMember();
  const parcels = useFieldParcels(projectId);
  const selection = useParcelSelection();
  const mapRef = useRef<ParcelMapHandle<ParcelShape>>(null);
  const location = useLocateMe((position) => mapRef.current?.showPosition(position));
  const [statusFilter, setStatusFilter] = useState<ParcelStatus | null>(null);
  const { getParcel, getShownParcel, isNarrowed } = parcels;
  const focusedId = selection.parcelId;

  const getShapeState = useCallback(
    ({ id }: ParcelShape) => {
      // The open parcel stays on the map when a change takes it out of the filter.
      if (id === focusedId) return getParcel(id);
      const parcel = getShownParcel(id);
      return statusFilter === null || parcel?.status === statusFilter ? parcel : null;
    },
    [getParcel, getShownParcel, statusFilter, focusedId],
  );

  useEffect(() => mapRef.current?.fitShapes(), [isNarrowed]);
  useEffect(() => mapRef.current?.revealShapes(), [statusFilter]);

  function isOwnShape({ id }: ParcelShape): boolean {
    const parcel = getParcel(id);
    return parcel !== undefined && isOwnParcel(parcel, member);
  }

  return {
    parcels,
    selection,
    mapProps: {
      ref: mapRef,
      shapes: parcels.shapes,
      getShapeState,
      isInitiallyFitted: isOwnShape,
      focusedId,
      bottomInset: getControlsHeight(member.role),
      showsUserLocation: location.permission === 'granted',
      onShapePress: ({ id }) => selection.openParcel(id),
      onBackgroundPress: selection.closeParcel,
    },
    controlProps: {
      progress: parcels.shownProgress,
      statusFilter,
      onStatusFilterChange: setStatusFilter,
      location,
    },
  };
}
