import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../../services/api/apiError';
import { fetchDashboard } from '../../services/api/dashboard';
import { useAppContext } from '../../stores/useAppContext';
import { useIsLive, useLiveUpdates } from '../../stores/useLiveUpdates';
import { useSyncEngine } from '../../stores/useSyncEngine';
import type { DashboardScope, ProjectProgress } from '../../types/dashboard';

export type DashboardFigures = { projects: ProjectProgress[]; fetchedAtMs: number };

export type DashboardQuery = {
  data: DashboardFigures | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
};

const POLL_INTERVAL_MS = 15_000;

/** Keeps the figures of `scope` live, and falls back to the copy in the member's cache. */
export function useDashboardQuery(scope: DashboardScope | null): DashboardQuery {
  const { adapters, api } = useAppContext();
  const { cacheStorage } = useSyncEngine().data;
  const recordName = `dashboard:${JSON.stringify(scope)}`;
  const isActive = useIsFocused() && scope !== null;
  const isLive = useIsLive();
  const [signalCount, setSignalCount] = useState(0);

  async function fetchFigures(activeScope: DashboardScope): Promise<DashboardFigures> {
    const projects = await fetchDashboard(api, activeScope);
    const figures = { projects, fetchedAtMs: adapters.clock.now() };
    // Full storage only costs the offline copy.
    cacheStorage.writeRecord(recordName, figures).catch(() => undefined);
    return figures;
  }

  const storedQuery = useQuery({
    queryKey: ['storedDashboard', scope],
    queryFn: () => cacheStorage.readRecord<DashboardFigures>(recordName),
    enabled: isActive,
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['dashboard', scope],
    queryFn: scope ? () => fetchFigures(scope) : skipToken,
    enabled: isActive,
    refetchInterval: ({ state }) => (!isLive || state.error !== null) && POLL_INTERVAL_MS,
  });

  const projectId = scope && 'projectId' in scope ? scope.projectId : undefined;
  useLiveUpdates({ types: ['parcels', 'project', 'team'], projectId }, () => {
    if (isActive) setSignalCount((count) => count + 1);
  });

  // A signal waits for the request in flight. Cancelling it would starve a slow connection, and
  // ignoring the signal would miss the last change.
  const handledSignalCount = useRef(0);
  useEffect(() => {
    if (!isActive || isFetching || handledSignalCount.current === signalCount) return;
    handledSignalCount.current = signalCount;
    void refetch();
  }, [isActive, isFetching, signalCount, refetch]);

  const isGone = hasErrorCode(error, 'notFound', 'forbidden');
  return {
    data: isGone ? undefined : (data ?? storedQuery.data ?? undefined),
    error,
    isFetching,
    refetch,
  };
}
