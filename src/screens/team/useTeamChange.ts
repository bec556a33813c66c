import { useMutation } from '@tanstack/react-query';

import { useTranslateError } from '../../i18n/translateError';
import type { ApiClient } from '../../services/api/client';
import { fetchCurrentMember } from '../../services/api/session';
import { useAppContext } from '../../stores/useAppContext';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { useToast } from '../../stores/useToast';
import { TEAM_QUERY_KEY } from './useTeamOverview';

type TeamChange = {
  /** Ignored while another change is in progress. `name` tells which button shows the spinner. */
  apply(name: string, request: (api: ApiClient) => Promise<void>, successMessage: string): void;
  pendingName: string | null;
  errorMessage: string | null;
};

type Variables = { name: string; request(api: ApiClient): Promise<void>; successMessage: string };

/** Runs a sheet's requests one at a time, and reloads what a change to the team can affect. */
export function useTeamChange(onSuccess: () => void): TeamChange {
  const { api, queryClient, session } = useAppContext();
  const { syncAll } = useSyncEngine();
  const showToast = useToast();
  const translateError = useTranslateError();
  const mutation = useMutation({
    mutationFn: ({ request }: Variables) => request(api),
    onSuccess(_, { successMessage }) {
      showToast({ message: successMessage });
      void syncAll();
      // An admin can change their own access. On a failure the next foreground reloads it.
      fetchCurrentMember(api).then(session.updateMember, () => undefined);
    },
    // A request that timed out may have been applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }),
  });

  return {
    apply(name, request, successMessage) {
      if (!mutation.isPending) mutation.mutate({ name, request, successMessage }, { onSuccess });
    },
    pendingName: mutation.isPending ? mutation.variables.name : null,
    errorMessage: mutation.error && translateError(mutation.error),
  };
}
