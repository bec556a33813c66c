import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useManualRefresh, type ManualRefresh } from '../../hooks/useManualRefresh';
import { listMessages } from '../../services/api/messages';
import { useAppContext } from '../../stores/useAppContext';
import { useOutboxCounts } from '../../stores/useOutboxCounts';
import { getOutboxKey, useOutboxRefresh } from '../../stores/useOutboxRefresh';
import type { MessageState, OutboxCounts, OutgoingMessage } from '../../types/message';

export type StateFilter = MessageState | 'all';

export type Outbox = {
  query: {
    data: OutgoingMessage[] | undefined;
    error: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  counts: OutboxCounts | undefined;
  stateFilter: StateFilter;
  setStateFilter(filter: StateFilter): void;
  searchText: string;
  setSearchText(text: string): void;
  isFiltered: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  refresh: ManualRefresh;
};

const SEARCH_DELAY_MS = 300;
// Wait reasons change with time and with the gateway's state, and neither sends a live update.
const POLL_INTERVAL_MS = 15_000;

export function useOutbox(projectId: string): Outbox {
  const { api } = useAppContext();
  const [stateFilter, setStateFilter] = useState<StateFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DELAY_MS);
  const state = stateFilter === 'all' ? undefined : stateFilter;

  const queryKey = [...getOutboxKey(projectId), 'pages', { state, search }];
  const pages = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listMessages(api, { projectId, state, search, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: POLL_INTERVAL_MS,
  });
  useOutboxRefresh(projectId, queryKey);
  const counts = useOutboxCounts({ projectId, search });
  const messages = useMemo(() => pages.data?.pages.flatMap((page) => page.messages), [pages.data]);
  const refetchAll = (): Promise<unknown> => Promise.all([pages.refetch(), counts.refetch()]);
  const refresh = useManualRefresh(refetchAll);

  return {
    query: {
      data: messages,
      error: pages.error,
      isFetching: pages.isFetching,
      refetch: refetchAll,
    },
    counts: counts.data,
    stateFilter,
    setStateFilter,
    searchText,
    setSearchText,
    isFiltered: state !== undefined || search !== undefined,
    hasNextPage: pages.hasNextPage,
    loadNextPage() {
      if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
    },
    refresh,
  };
}
