import type { QueryKey } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';

import { useAppContext } from './useAppContext';
import { useLiveUpdates } from './useLiveUpdates';

// A backlog changes many times a second while it is being sent.
const MIN_REFETCH_INTERVAL_MS = 1500;

/** The prefix of every query about the project's messages. */
export function getOutboxKey(projectId: string): QueryKey {
  return ['outbox', projectId];
}

/** Refetches the queries under `queryKey` whenever the project's messages change. */
export function useOutboxRefresh(projectId: string, queryKey: QueryKey): void {
  const { queryClient } = useAppContext();
  const refetchQueries = useThrottledCallback(async () => {
    // Cancelling would starve a slow connection, but a running fetch may predate the change.
    const options = { cancelRefetch: false };
    if (queryClient.isFetching({ queryKey }))
      await queryClient.invalidateQueries({ queryKey }, options);
    await queryClient.invalidateQueries({ queryKey }, options);
  }, MIN_REFETCH_INTERVAL_MS);
  useLiveUpdates({ types: ['messages'], projectId }, refetchQueries);
}
