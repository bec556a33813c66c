import { fetchCurrentMember } from '../services/api/session';
import type { Member } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import type { AppContext } from './createAppContext';
import { trackNetwork } from './networkStore';

function isSameMembership(first: Member | null, second: Member | null): boolean {
  return first?.uid === second?.uid && first?.teamId === second?.teamId;
}

/** Restores the stored state and starts the background work. Returns the function that stops it. */
export function startAppContext(context: AppContext): Unsubscribe {
  const { adapters, api, live, networkStore, preferencesStore, queryClient, session } = context;

  function updateLiveConnection(): void {
    if (session.store.getState().member?.teamId) live.connect();
    else live.disconnect();
  }

  function refreshMember(): void {
    if (session.getMemberUid() === null) return;
    // On a failure the cached profile stays in use until the next attempt.
    fetchCurrentMember(api).then(session.updateMember, () => undefined);
  }

  function resumeActivity(): void {
    updateLiveConnection();
    refreshMember();
    void queryClient.invalidateQueries();
  }

  const unsubscribers = [
    trackNetwork(networkStore, adapters.network),
    session.store.subscribe(({ member }, { member: previousMember }) => {
      if (!isSameMembership(member, previousMember)) {
        queryClient.clear();
        updateLiveConnection();
      } else if (member?.role !== previousMember?.role) {
        void queryClient.resetQueries();
      }
    }),
    networkStore.subscribe(({ isConnected }, { isConnected: wasConnected }) => {
      if (isConnected && !wasConnected) resumeActivity();
      // The open socket is probably dead; replacing it reports that now instead of after a timeout.
      else if (wasConnected && !isConnected) updateLiveConnection();
    }),
    adapters.appState.subscribe((isForeground) =>
      isForeground ? resumeActivity() : live.disconnect(),
    ),
    live.subscribe(({ type }) => {
      if (type === 'team' || type === 'ready') refreshMember();
    }),
  ];

  updateLiveConnection();
  void preferencesStore.getState().restore();
  void session.restore();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    live.disconnect();
  };
}
