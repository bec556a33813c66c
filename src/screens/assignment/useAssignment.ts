import { useCallback, useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  matchesFilter,
  type ParcelFilter,
  type SelectionSummary,
  summarizeSelection,
} from '../../domain/assignment';
import type { ProjectParcelsState } from '../../services/sync/projectParcels';
import { useAppContext } from '../../stores/useAppContext';
import { useProjectParcels } from '../../stores/useParcels';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { useToast } from '../../stores/useToast';
import type { DisplayedParcel } from '../../types/parcel';

export type SelectionMode = 'lasso' | 'tap' | 'list';
type SheetName = 'assign' | 'status';
type ParcelReference = { id: string };

export type AssignmentModel = {
  parcels: ProjectParcelsState;
  mode: SelectionMode;
  setMode(mode: SelectionMode): void;
  filter: ParcelFilter;
  setFilter(filter: ParcelFilter): void;
  /** Returns null for a parcel that the filter hides. */
  getFilteredParcel(shape: ParcelReference): DisplayedParcel | null;
  selectedIds: ReadonlySet<string>;
  selection: SelectionSummary;
  setSelected(shapes: readonly ParcelReference[], isSelected: boolean): void;
  clearSelection(): void;
  openSheet: SheetName | null;
  setOpenSheet(name: SheetName | null): void;
  /** Ends a change that the server has accepted, and shows `message`. */
  completeChange(message: string): void;
};

// Clears SelectionPanel.
const TOAST_BOTTOM_OFFSET = 216;

export function useAssignment(projectId: string): AssignmentModel {
  const { haptics } = useAppContext().adapters;
  const engine = useSyncEngine();
  const showToast = useToast();
  const parcels = useProjectParcels(projectId);
  const { getParcel } = parcels;
  // The lasso is not the default, because it stops the map from panning to the right village.
  const [mode, setMode] = useState<SelectionMode>('tap');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const selection = useMemo(
    () => summarizeSelection(selectedIds, getParcel, filter),
    [selectedIds, getParcel, filter],
  );

  const getFilteredParcel = useCallback(
    ({ id }: ParcelReference) => {
      const parcel = getParcel(id);
      return parcel && matchesFilter(parcel, filter) ? parcel : null;
    },
    [getParcel, filter],
  );

  const setSelected = useCallback(
    (shapes: readonly ParcelReference[], isSelected: boolean) => {
      haptics.playFeedback('selection');
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        shapes.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
        return ids;
      });
    },
    [haptics],
  );

  function clearSelection(): void {
    setSelectedIds(new Set());
  }

  function completeChange(message: string): void {
    setOpenSheet(null);
    clearSelection();
    haptics.playFeedback('success');
    showToast({ message, bottomOffset: TOAST_BOTTOM_OFFSET });
    void engine.refreshProjects();
    void engine.pullParcels(projectId);
  }

  return {
    parcels,
    mode,
    setMode,
    filter,
    setFilter,
    getFilteredParcel,
    selectedIds,
    selection,
    setSelected,
    clearSelection,
    openSheet,
    setOpenSheet,
    completeChange,
  };
}
