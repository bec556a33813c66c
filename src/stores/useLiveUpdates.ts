import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { LiveEvent } from '../services/live/liveUpdates';
import { useAppContext } from './useAppContext';

type LiveFilter = {
  types: readonly Exclude<LiveEvent['type'], 'ready'>[];
  /** When set, events that name another project are ignored. */
  projectId?: string;
};

/** Calls `onUpdate` on each matching event, and after each reconnect, which may have missed some. */
export function useLiveUpdates({ types, projectId }: LiveFilter, onUpdate: () => void): void {
  const { live } = useAppContext();
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    const isOtherProject = projectId && event.projectId && event.projectId !== projectId;
    if (event.type === 'ready' || (types.includes(event.type) && !isOtherProject)) onUpdate();
  });
  useEffect(() => live.subscribe((event) => handleEvent(event)), [live]);
}

export function useIsLive(): boolean {
  return useStore(useAppContext().live.store, (state) => state.isLive);
}
