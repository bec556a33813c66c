import dayjs from 'dayjs';

import type { StatusEvent } from '../types/parcel';

const UNDO_WINDOW_MINUTES = 10;

type UndoOption = { event: StatusEvent; expiresAtMs: number };

export function findLatestOwnEvent(
  history: readonly StatusEvent[],
  memberUid: string,
): StatusEvent | undefined {
  return history.findLast(({ by, from, undone }) => by === memberUid && from !== null && !undone);
}

/** The distance is absolute, because the clock may have been corrected backward since the event. */
export function isWithinUndoWindow(event: StatusEvent, nowMs: number): boolean {
  return Math.abs(dayjs(nowMs).diff(event.at, 'minute', true)) <= UNDO_WINDOW_MINUTES;
}

/** Returns the change that "Undo last" would revert at the device time `nowMs`. */
export function findUndoOption(
  history: readonly StatusEvent[],
  memberUid: string,
  nowMs: number,
): UndoOption | null {
  const event = findLatestOwnEvent(history, memberUid);
  if (!event) return null;
  if (!isWithinUndoWindow(event, nowMs)) return null;
  return { event, expiresAtMs: dayjs(event.at).add(UNDO_WINDOW_MINUTES, 'minute').valueOf() };
}
