import { useMutation } from '@tanstack/react-query';

import { useTranslateError } from '../../i18n/translateError';
import { useAppContext } from '../../stores/useAppContext';
import { useProjects } from '../../stores/useProjects';
import { useMember } from '../../stores/useSession';
import { type SyncState, useSyncState } from '../../stores/useSyncState';

type SettingsScreenState = {
  sync: SyncState;
  appVersion: string;
  /** Why the server refused or failed the latest sync. Null while it is unreachable. */
  errorMessage: string | null;
  /** True when changes are pending that the member's role cannot send. */
  canDiscardPending: boolean;
  isSyncingNow: boolean;
  syncNow(): void;
};

export function useSettingsScreen(): SettingsScreenState {
  const sync = useSyncState();
  const { role } = useMember();
  const projectListError = useProjects().error;
  const translateError = useTranslateError();
  const manualSync = useMutation({ mutationFn: sync.syncNow });
  const error = sync.flushError ?? projectListError;

  return {
    sync,
    appVersion: useAppContext().config.kakao.appVersion,
    errorMessage: error && sync.isOnline ? translateError(error) : null,
    canDiscardPending: role === 'collaborator' && sync.pendingCount > 0,
    isSyncingNow: manualSync.isPending,
    syncNow: () => manualSync.mutate(),
  };
}
