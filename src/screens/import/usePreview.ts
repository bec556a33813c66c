import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchImportDetails, fetchImportShapes } from '../../services/api/imports';
import { useAppContext } from '../../stores/useAppContext';
import type { MapShape } from '../../types/geometry';
import type { ImportDetails, ImportJob } from '../../types/import';

// Both are large, and change only with the mapping.
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

export function usePreviewDetails({ id, columnMap }: ImportJob): UseQueryResult<ImportDetails> {
  const { api } = useAppContext();
  return useQuery({
    queryKey: ['importDetails', id, columnMap],
    queryFn: () => fetchImportDetails(api, id),
    ...CACHE_OPTIONS,
  });
}

export function usePreviewShapes({ id, columnMap }: ImportJob): UseQueryResult<MapShape[]> {
  const { api } = useAppContext();
  return useQuery({
    queryKey: ['importShapes', id, columnMap],
    queryFn: () => fetchImportShapes(api, id),
    ...CACHE_OPTIONS,
  });
}
