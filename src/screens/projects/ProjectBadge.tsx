import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { StatusBadge } from '../../components/StatusBadge';
import { COMPLETE_PERCENT } from '../../domain/progress';
import type { DisplayedProject } from '../../services/sync/projectList';

type ProjectBadgeProps = { project: DisplayedProject; isOnline: boolean };

export function ProjectBadge({ project, isOnline }: ProjectBadgeProps): ReactElement | null {
  const { t } = useTranslation('projects');

  if (project.progressPercent === COMPLETE_PERCENT && project.pendingCount === 0) {
    return <StatusBadge status="completed" />;
  }
  if (!isOnline) {
    return project.isOnDevice ? (
      <Badge label={t('badges.offline')} tone="warning" icon="cloud-offline" />
    ) : (
      <Badge label={t('badges.needsConnection')} tone="danger" icon="cloud-offline" />
    );
  }
  if (project.importState === 'processing') {
    return <Badge label={t('badges.importing')} tone="info" icon="cloud-upload-outline" />;
  }
  if (project.parcelCount === 0) return null;
  return project.isOnDevice ? (
    <Badge label={t('badges.onDevice')} icon="phone-portrait-outline" />
  ) : (
    <Badge label={t('badges.notOnDevice')} tone="info" icon="cloud-download-outline" />
  );
}
