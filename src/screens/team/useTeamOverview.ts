import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTeamOverview } from '../../services/api/team';
import { useAppContext } from '../../stores/useAppContext';
import { useLiveUpdates } from '../../stores/useLiveUpdates';
import type { TeamOverview } from '../../types/team';
import { getInvitationState } from './invitationState';

export const TEAM_QUERY_KEY = ['team'];

const MAIL_POLL_INTERVAL_MS = 3_000;

function isSendingMail(overview: TeamOverview | undefined): boolean {
  return overview?.invitations.some((item) => getInvitationState(item) === 'sending') ?? false;
}

export function useTeamOverview(): UseQueryResult<TeamOverview> {
  const { api } = useAppContext();
  const query = useQuery({
    queryKey: TEAM_QUERY_KEY,
    queryFn: () => fetchTeamOverview(api),
    // Mail delivery sends no live update.
    refetchInterval: ({ state }) => isSendingMail(state.data) && MAIL_POLL_INTERVAL_MS,
  });
  useLiveUpdates({ types: ['team'] }, query.refetch);
  return query;
}
