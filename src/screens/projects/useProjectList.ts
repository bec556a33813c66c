import { useTranslation } from 'react-i18next';

import type { Figure } from '../../components/FigureStrip';
import { sortActiveFirst } from '../../domain/projectOrder';
import { useManualRefresh, type ManualRefresh } from '../../hooks/useManualRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import type { ProjectListState } from '../../services/sync/projectList';
import { useAppContext } from '../../stores/useAppContext';
import { useProjects } from '../../stores/useProjects';
import { useMember } from '../../stores/useSession';
import { useSyncState } from '../../stores/useSyncState';

export type ProjectListModel = ProjectListState &
  ManualRefresh & {
    figures: Figure[];
    isOnline: boolean;
    hasSyncIssues: boolean;
  };

const UNKNOWN_FIGURE = '–';

export function useProjectList(): ProjectListModel {
  const { t } = useTranslation('projects');
  const { formatNumber } = useFormatters();
  const { role } = useMember();
  const { clock } = useAppContext().adapters;
  const listState = useProjects();
  const { isOnline, issueCount, pendingCount, syncNow } = useSyncState();
  const refresh = useManualRefresh(syncNow);

  const { projects, loadState } = listState;
  const parcelCount = projects.reduce((sum, project) => sum + project.parcelCount, 0);
  const completedCount = projects.reduce(
    (sum, { statusTotals }) => sum + statusTotals.completed.parcelCount,
    0,
  );
  const formatCount = (count: number): string =>
    loadState === 'ready' ? formatNumber(count) : UNKNOWN_FIGURE;
  // A collaborator changes nothing, so nothing of theirs is ever pending.
  const lastFigure: Figure =
    role === 'collaborator'
      ? { label: t('list.completedParcelCount'), value: formatCount(completedCount) }
      : {
          label: t('list.pendingCount'),
          value: formatNumber(pendingCount),
          color: pendingCount > 0 ? 'warning' : 'text',
        };

  return {
    ...listState,
    ...refresh,
    projects: sortActiveFirst(projects, clock.now()),
    figures: [
      { label: t('list.projectCount'), value: formatCount(projects.length) },
      { label: t('list.openParcelCount'), value: formatCount(parcelCount - completedCount) },
      lastFigure,
    ],
    isOnline,
    hasSyncIssues: issueCount > 0,
  };
}
