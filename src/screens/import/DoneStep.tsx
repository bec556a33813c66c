import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../i18n/useFormatters';
import { useSyncEngine } from '../../stores/useSyncEngine';
import type { ImportJob } from '../../types/import';
import { ImportHeader } from './ImportHeader';

type DoneStepProps = { job: ImportJob; onOpenMap(): void };

export function DoneStep({ job, onOpenMap }: DoneStepProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber, formatPyeongAndHectares } = useFormatters();
  const syncEngine = useSyncEngine();
  const { projectId, diff, areaM2, messageCount } = job;
  const removedCount = job.removeMissing ? (diff?.removableCount ?? 0) : 0;

  useEffect(() => {
    void syncEngine.refreshProjects();
    void syncEngine.pullParcels(projectId);
  }, [syncEngine, projectId]);

  return (
    <Screen
      header={<ImportHeader job={job} />}
      footer={<Button label={t('done.openMap')} icon="map-outline" onPress={onOpenMap} />}
    >
      <EmptyState
        illustration="map"
        badge="success"
        title={t('done.title', { count: job.parcelsOk })}
        message={formatPyeongAndHectares(areaM2)}
      />
      {diff && (diff.addedCount < job.parcelsOk || removedCount > 0) && (
        <FigureStrip
          figures={[
            { label: t('done.added'), value: formatNumber(diff.addedCount) },
            { label: t('done.updated'), value: formatNumber(diff.updatedCount) },
            { label: t('done.removed'), value: formatNumber(removedCount) },
          ]}
        />
      )}
      {messageCount > 0 && (
        <Notice
          tone="info"
          icon="chatbubble"
          message={t('done.messages', { count: messageCount })}
        />
      )}
    </Screen>
  );
}
