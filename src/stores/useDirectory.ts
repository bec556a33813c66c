import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Directory } from '../types/sync';
import { useSyncEngine } from './useSyncEngine';

export type DirectoryNames = Directory & {
  /** Undefined for a null id, and for a member who has left the team. */
  getMemberName(uid: string | null): string | undefined;
  getWorkTeamName(workTeamId: string | null): string | undefined;
};

export function useDirectory(): DirectoryNames {
  const { members, workTeams } = useStore(useSyncEngine().data.directoryStore);
  return useMemo(
    () => ({
      members,
      workTeams,
      getMemberName: (uid) => members.find((member) => member.uid === uid)?.displayName,
      getWorkTeamName: (workTeamId) => workTeams.find(({ id }) => id === workTeamId)?.name,
    }),
    [members, workTeams],
  );
}
