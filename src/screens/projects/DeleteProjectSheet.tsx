import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useTranslateError } from '../../i18n/translateError';
import { useFormatters } from '../../i18n/useFormatters';
import { deleteProject, fetchDeletionSummary } from '../../services/api/projects';
import { useAppContext } from '../../stores/useAppContext';
import { useToast } from '../../stores/useToast';
import type { Project } from '../../types/project';
import { DetailRow } from './DetailRow';
import { useReplaceListedProject } from './useReplaceListedProject';

type DeleteProjectSheetProps = { project: Project; onDeleted(): void; onClose(): void };

export function DeleteProjectSheet({
  project,
  onDeleted,
  onClose,
}: DeleteProjectSheetProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const { api } = useAppContext();
  const { formatNumber } = useFormatters();
  const replaceListedProject = useReplaceListedProject();
  const translateError = useTranslateError();
  const showToast = useToast();

  const summary = useQuery({
    queryKey: ['projects', project.id, 'deletionSummary'],
    queryFn: () => fetchDeletionSummary(api, project.id),
    // The counts that the admin agrees to must be current ones.
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: () => deleteProject(api, project.id),
    onSuccess() {
      onClose();
      onDeleted();
      replaceListedProject(project.id, null);
      showToast({ message: t('deletion.done') });
    },
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('deletion.title')}
      message={t('deletion.message', { name: project.name })}
      confirmLabel={t('deletion.confirm')}
      isConfirmDisabled={!summary.data}
      isLoading={deletion.isPending}
      error={deletion.error && translateError(deletion.error)}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {summary.isPending && <Skeleton height={56} />}
      {summary.isLoadingError && (
        <Notice
          tone="danger"
          message={translateError(summary.error)}
          action={{ label: t('common:actions.retry'), onPress: summary.refetch }}
        />
      )}
      {summary.data && (
        <>
          <DetailRow label={t('deletion.parcels')} value={formatNumber(summary.data.parcelCount)} />
          <DetailRow label={t('deletion.events')} value={formatNumber(summary.data.eventCount)} />
          <DetailRow
            label={t('deletion.messages')}
            value={formatNumber(summary.data.messageCount)}
          />
          {summary.data.queuedMessageCount > 0 && (
            <Notice
              tone="warning"
              message={t('deletion.queuedMessages', { count: summary.data.queuedMessageCount })}
            />
          )}
        </>
      )}
    </ConfirmSheet>
  );
}
