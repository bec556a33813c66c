import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ParcelActions } from '../services/sync/parcelActions';
import type { ProjectParcels, ProjectParcelsState } from '../services/sync/projectParcels';
import type { DisplayedParcel } from '../types/parcel';
import { useSyncEngine } from './useSyncEngine';

function useObservedStore(projectId: string): ProjectParcels['store'] {
  const engine = useSyncEngine();
  useEffect(() => engine.observeProject(projectId), [engine, projectId]);
  return engine.data.getProjectParcels(projectId).store;
}

export function useProjectParcels(projectId: string): ProjectParcelsState {
  return useStore(useObservedStore(projectId));
}

/** Renders again only when this parcel changes. */
export function useParcel(projectId: string, parcelId: string): DisplayedParcel | undefined {
  return useStore(useObservedStore(projectId), ({ getParcel }) => getParcel(parcelId));
}

export function useParcelActions(projectId: string): ParcelActions {
  const engine = useSyncEngine();
  return useMemo(() => engine.createActions(projectId), [engine, projectId]);
}
