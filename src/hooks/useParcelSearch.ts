import { useCallback, useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, type SearchableParcel, searchParcels } from '../domain/search';
import { useIncrementalResult } from './useIncrementalResult';

/** Returns the matches in label order, or null while a large project is first being indexed. */
export function useParcelSearch<Parcel extends SearchableParcel>(
  parcels: readonly Parcel[],
  query: string,
): Parcel[] | null {
  const index = useIncrementalResult(useCallback(() => buildSearchIndex(parcels), [parcels]));
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => index && searchParcels(index, deferredQuery), [index, deferredQuery]);
}
