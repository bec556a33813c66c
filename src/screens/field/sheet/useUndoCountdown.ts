import { useEffect, useReducer } from 'react';

import { findUndoOption } from '../../../domain/undo';
import { useAppContext } from '../../../stores/useAppContext';
import { useMember } from '../../../stores/useSession';
import type { Parcel, StatusEvent } from '../../../types/parcel';

const TICK_MS = 1_000;

type UndoCountdown = { event: StatusEvent; remainingMs: number };

/** Renders every second while the member's last change can be undone. */
export function useUndoCountdown(parcel: Parcel): UndoCountdown | null {
  const { clock } = useAppContext().adapters;
  const { uid } = useMember();
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const nowMs = clock.now();
  const option = findUndoOption(parcel.history, uid, nowMs);
  const isCounting = option !== null;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return option && { event: option.event, remainingMs: option.expiresAtMs - nowMs };
}
