import { useEffect, useState } from 'react';

import type { ActionResult } from '../../../services/sync/parcelActions';
import { useAppContext } from '../../../stores/useAppContext';
import { useParcelActions } from '../../../stores/useParcels';
import type { Parcel, ParcelStatus } from '../../../types/parcel';
import { playActionFeedback } from '../playActionFeedback';

/** After a change the button offers the following one, which a double tap must not trigger. */
const REPEAT_LOCK_MS = 700;

export type StatusActions = {
  isLocked: boolean;
  isStorageFull: boolean;
  changeStatus(to: ParcelStatus): void;
  undoEvent(eventId: string): void;
};

export function useStatusActions({ projectId, id, status }: Parcel): StatusActions {
  const { haptics } = useAppContext().adapters;
  const actions = useParcelActions(projectId);
  const [phase, setPhase] = useState<'idle' | 'saving' | 'locked'>('idle');
  const [isStorageFull, setIsStorageFull] = useState(false);

  useEffect(() => {
    if (phase !== 'locked') return undefined;
    const timer = setTimeout(() => setPhase('idle'), REPEAT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function trackAction(action: Promise<ActionResult>): Promise<void> {
    setPhase('saving');
    const result = await action;
    playActionFeedback(haptics, result);
    setIsStorageFull(result === 'storageFull');
    setPhase('locked');
  }

  return {
    isLocked: phase !== 'idle',
    isStorageFull,
    changeStatus: (to) => void trackAction(actions.setStatus(id, status, to)),
    undoEvent: (eventId) => void trackAction(actions.undoChange(id, eventId)),
  };
}
