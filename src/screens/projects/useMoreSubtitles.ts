import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { PARCEL_STATUSES } from '../../domain/status';
import { type DirectoryNames, useDirectory } from '../../stores/useDirectory';
import { useProject } from '../../stores/useProjects';
import { type SyncState, useSyncState } from '../../stores/useSyncState';
import type { Colors } from '../../theme';
import type { Project } from '../../types/project';

/** Props for a `ListRow`. */
type Subtitle = { subtitle?: string; subtitleColor?: keyof Colors };

type Translate = TFunction<'projects'>;

function describeImport(t: Translate, project?: Project): Subtitle {
  if (project?.importState === 'failed')
    return { subtitle: t('more.importFailed'), subtitleColor: 'danger' };
  return {
    subtitle: t(
      project?.importState === 'processing' ? 'more.importProcessing' : 'more.importHint',
    ),
  };
}

function describeAssignment(t: Translate, project?: Project): Subtitle {
  if (!project) return {};
  if (project.parcelCount === 0) return { subtitle: t('list.noParcels') };
  const count = project.unassignedCount;
  return { subtitle: count > 0 ? t('more.unassignedCount', { count }) : t('more.allAssigned') };
}

function describeTemplates(t: Translate, project?: Project): Subtitle {
  if (!project) return {};
  const counts = { enabled: project.messageStatuses.length, total: PARCEL_STATUSES.length };
  return { subtitle: t('more.enabledTemplateCount', counts) };
}

function describeTeam(t: Translate, { members, workTeams }: DirectoryNames): Subtitle {
  if (members.length <= 1) return { subtitle: t('more.teamHint') };
  const parts = [t('more.memberCount', { count: members.length })];
  if (workTeams.length > 0) parts.push(t('more.workTeamCount', { count: workTeams.length }));
  return { subtitle: parts.join(' · ') };
}

function describeSync(t: Translate, { issueCount, pendingCount, isOnline }: SyncState): Subtitle {
  if (issueCount > 0)
    return { subtitle: t('more.issueCount', { count: issueCount }), subtitleColor: 'danger' };
  if (pendingCount > 0)
    return { subtitle: t('more.pendingCount', { count: pendingCount }), subtitleColor: 'warning' };
  return { subtitle: t(isOnline ? 'more.synced' : 'badges.offline') };
}

export function useMoreSubtitles(
  projectId: string,
): Record<'import' | 'assignment' | 'templates' | 'team' | 'settings', Subtitle> {
  const { t } = useTranslation('projects');
  const project = useProject(projectId);
  return {
    import: describeImport(t, project),
    assignment: describeAssignment(t, project),
    templates: describeTemplates(t, project),
    team: describeTeam(t, useDirectory()),
    settings: describeSync(t, useSyncState()),
  };
}
