import { useState } from 'react';

import { useParcelSearch } from '../../../hooks/useParcelSearch';
import { type FieldParcels, useFieldParcels } from '../useFieldParcels';
import { type ParcelSelection, useParcelSelection } from '../useParcelSelection';
import type { ParcelListProps } from './ParcelList';
import { useParcelGroups } from './useParcelGroups';
import { useSwipeAdvance } from './useSwipeAdvance';

type ParcelListScreenModel = {
  parcels: FieldParcels;
  selection: ParcelSelection;
  query: string;
  setQuery(query: string): void;
  listProps: ParcelListProps;
};

export function useParcelListScreen(projectId: string): ParcelListScreenModel {
  const parcels = useFieldParcels(projectId);
  const selection = useParcelSelection();
  const [query, setQuery] = useState('');
  const groups = useParcelGroups(useParcelSearch(parcels.shapes, query), parcels);
  const onAdvance = useSwipeAdvance(parcels);

  return {
    parcels,
    selection,
    query,
    setQuery,
    listProps: {
      groups,
      query,
      getParcel: parcels.getParcel,
      onOpen: selection.openParcel,
      onAdvance,
      onClearSearch: () => setQuery(''),
    },
  };
}
