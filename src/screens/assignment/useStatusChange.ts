import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStatuses, previewStatusChange } from '../../services/api/assignments';
import { useAppContext } from '../../stores/useAppContext';
import type { Direction, StatusChangePreview, StatusChangeRequest } from '../../types/assignment';
import type { ParcelStatus } from '../../types/parcel';
import type { BulkSheetProps } from './SelectionSheet';

type StatusChangeModel = {
  direction: Direction;
  switchDirection(): void;
  status: ParcelStatus | undefined;
  selectStatus(status: ParcelStatus): void;
  previewQuery: UseQueryResult<StatusChangePreview>;
  confirmChange(): void;
  isSaving: boolean;
  saveError: unknown;
};

export function useStatusChange({
  projectId,
  selection,
  onComplete,
}: BulkSheetProps): StatusChangeModel {
  const { t } = useTranslation(['assignment', 'common']);
  const { adapters, api } = useAppContext();
  const [direction, setDirection] = useState<Direction>('forward');
  // A retry sends the same request, whose id stops the server from applying it twice.
  const [request, setRequest] = useState<StatusChangeRequest | null>(null);

  const previewQuery = useQuery({
    queryKey: ['statusChangePreview', request?.id],
    queryFn: request ? () => previewStatusChange(api, projectId, request) : skipToken,
    gcTime: 0,
  });
  const mutation = useMutation({
    mutationFn: (change: StatusChangeRequest) => changeStatuses(api, projectId, change),
    onSuccess: ({ changedCount: count }, { to }) =>
      onComplete(t('status.done', { count, status: t(`common:status.${to}`) })),
  });

  function replaceRequest(nextDirection: Direction, to: ParcelStatus | null): void {
    if (mutation.isPending) return;
    mutation.reset();
    setDirection(nextDirection);
    const id = adapters.idGenerator.generateId();
    setRequest(to && { id, parcelIds: selection.parcelIds, to, direction: nextDirection });
  }

  return {
    direction,
    switchDirection: () => replaceRequest(direction === 'forward' ? 'backward' : 'forward', null),
    status: request?.to,
    selectStatus: (to) => replaceRequest(direction, to),
    previewQuery,
    confirmChange: () => request && mutation.mutate(request),
    isSaving: mutation.isPending,
    saveError: mutation.error,
  };
}
