import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countMessages } from '../services/api/messages';
import type { OutboxCounts, OutboxFilter } from '../types/message';
import { useAppContext } from './useAppContext';
import { getOutboxKey, useOutboxRefresh } from './useOutboxRefresh';
import { useMember } from './useSession';

/** The live number of messages in each state. A collaborator has no Outbox and gets no data. */
export function useOutboxCounts(filter: OutboxFilter): UseQueryResult<OutboxCounts> {
  const { api } = useAppContext();
  const { role } = useMember();
  const isFocused = useIsFocused();
  const queryKey = [...getOutboxKey(filter.projectId), 'counts', filter];
  useOutboxRefresh(filter.projectId, queryKey);
  return useQuery({
    queryKey,
    queryFn: () => countMessages(api, filter),
    enabled: role !== 'collaborator',
    // A tab stays mounted when hidden, and 100 phones must not recount behind the map.
    subscribed: isFocused,
    placeholderData: keepPreviousData,
  });
}
