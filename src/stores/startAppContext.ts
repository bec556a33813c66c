import { getMembershipKey, hasTeamAccess } from '../domain/membership';
import { fetchCurrentMember } from '../services/api/session';
import type { Unsubscribe } from '../types/subscription';
import type { AppContext } from './createAppContext';
import { trackNetwork } from './networkStore';

/** Restores the stored state and starts the background work. Returns the function that stops it. */
export function startAppContext(context: AppContext): Unsubscribe {
  const { adapters, api, live, networkStore, preferencesStore, queryClient, session } = context;

  function updateLiveConnection(): void {
    if (hasTeamAccess(session.store.getState().member)) live.connect();
    else live.disconnect();
  }

  async function refreshMember(): Promise<void> {
    const cachedMember = session.store.getState().member;
    if (!cachedMember) return;
    // On a failure the cached profile stays in use until the next attempt.
    const member = await fetchCurrentMember(api).catch(() => null);
    // A slow response must not undo a change made since, such as joining a team.
    const isCurrent = cachedMember === session.store.getState().member;
    if (member?.uid === cachedMember.uid && isCurrent) await session.updateMember(member);
  }

  function resumeActivity(): void {
    updateLiveConnection();
    void refreshMember();
    void queryClient.invalidateQueries();
  }

  const unsubscribers = [
    context.sync.start(),
    trackNetwork(networkStore, adapters.network),
    session.store.subscribe(({ member }, { member: previousMember }) => {
      if (getMembershipKey(member) !== getMembershipKey(previousMember)) {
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
      if (type === 'team' || type === 'ready') void refreshMember();
    }),
  ];

  updateLiveConnection();
  void preferencesStore.getState().restore();
  void session.restore().then(refreshMember);

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    live.disconnect();
  };
}
