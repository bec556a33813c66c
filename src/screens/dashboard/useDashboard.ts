import { useState } from 'react';

import { createTally, summarizeTally } from '../../domain/progress';
import { useManualRefresh, type ManualRefresh } from '../../hooks/useManualRefresh';
import { isConnectionError } from '../../services/api/apiError';
import { useDirectory } from '../../stores/useDirectory';
import { useIsLive } from '../../stores/useLiveUpdates';
import { useProject } from '../../stores/useProjects';
import { useSyncState } from '../../stores/useSyncState';
import type { ProjectProgress } from '../../types/dashboard';
import type { Progress } from '../../types/parcel';
import { type DashboardQuery, useDashboardQuery } from './useDashboardQuery';

export type ConnectionState = 'live' | 'connecting' | 'offline';

type DashboardModel = {
  title: string;
  query: DashboardQuery;
  /** The figures of the selected work team in every project. */
  workTeamQuery: DashboardQuery;
  project: ProjectProgress | undefined;
  /** Of the selected work team, or else of the whole project. */
  progress: Progress | undefined;
  /** True offline without a stored dashboard: `progress` then comes from the project list. */
  hasTotalsOnly: boolean;
  connectionState: ConnectionState;
  workTeamId: string | null;
  setWorkTeamId(workTeamId: string | null): void;
  refresh: ManualRefresh;
};

const EMPTY_PROGRESS = summarizeTally(createTally());

export function useDashboard(projectId: string): DashboardModel {
  const [chosenWorkTeamId, setWorkTeamId] = useState<string | null>(null);
  const { workTeams } = useDirectory();
  // The filter lapses if its work team is deleted.
  const workTeamId = workTeams.find(({ id }) => id === chosenWorkTeamId)?.id ?? null;
  const query = useDashboardQuery({ projectId });
  const workTeamQuery = useDashboardQuery(workTeamId === null ? null : { teamId: workTeamId });
  const listedProject = useProject(projectId);
  const isLive = useIsLive();
  const { isOnline } = useSyncState();
  const project = query.data?.projects[0];
  const hasTotalsOnly =
    !query.data && isConnectionError(query.error) && Boolean(listedProject?.parcelCount);

  function getProgress(): Progress | undefined {
    if (hasTotalsOnly) return listedProject;
    if (!project || workTeamId === null) return project;
    return project.workTeams.find(({ id }) => id === workTeamId) ?? EMPTY_PROGRESS;
  }

  function getConnectionState(): ConnectionState {
    if (isConnectionError(query.error) || (!isOnline && !isLive)) return 'offline';
    return isLive && !query.error ? 'live' : 'connecting';
  }

  const refresh = useManualRefresh(() =>
    Promise.all([query.refetch(), workTeamId !== null && workTeamQuery.refetch()]),
  );

  return {
    title: listedProject?.name ?? project?.name ?? '',
    query,
    workTeamQuery,
    project,
    progress: getProgress(),
    hasTotalsOnly,
    connectionState: getConnectionState(),
    workTeamId,
    setWorkTeamId,
    refresh,
  };
}
