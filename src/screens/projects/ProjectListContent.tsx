import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { SyncBanner } from '../../components/project/SyncBanner';
import { SkeletonCards } from '../../components/SkeletonCards';
import { ProjectCard } from './ProjectCard';
import type { ProjectListModel } from './useProjectList';

type ProjectListContentProps = {
  list: ProjectListModel;
  isAdmin: boolean;
  onOpenProject(projectId: string): void;
};

export function ProjectListContent({
  list,
  isAdmin,
  onOpenProject,
}: ProjectListContentProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);

  if (list.loadState === 'loading') return <SkeletonCards />;
  if (list.loadState === 'failed') {
    return (
      <ErrorState error={list.error} isRetrying={list.isRefreshing} onRetry={list.onRefresh} />
    );
  }
  if (list.projects.length === 0) {
    return isAdmin ? (
      <EmptyState
        illustration="drone"
        title={t('list.adminEmptyTitle')}
        message={t('list.adminEmptyMessage')}
      />
    ) : (
      <EmptyState
        illustration="team"
        title={t('list.memberEmptyTitle')}
        message={t('list.memberEmptyMessage')}
      />
    );
  }

  return (
    <>
      {list.hasSyncIssues && (
        <Card isFlush>
          <SyncBanner />
        </Card>
      )}
      {/* While offline, each card's badge already says that the figures are stored ones. */}
      {list.isOnline && list.error !== null && (
        <Notice
          tone="warning"
          message={t('common:states.refreshFailed')}
          action={{ label: t('common:actions.retry'), onPress: list.onRefresh }}
        />
      )}
      {list.projects.map((project) => (
        <ProjectCard
          key={project.id}
          project={project}
          isOnline={list.isOnline}
          onPress={() => onOpenProject(project.id)}
        />
      ))}
    </>
  );
}
