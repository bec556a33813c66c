import type { ParcelStatus } from './parcel';
import type { Schemas } from './schemas';

export type Directory = Schemas['DirectoryResponse'];
export type SyncResult = Schemas['SyncResult'];

export type QueueChange =
  | { kind: 'statusChange'; payload: Schemas['StatusChangePayload'] }
  | { kind: 'undo'; payload: Schemas['UndoPayload'] }
  | { kind: 'note'; payload: Schemas['NotePayload'] };

export type QueueItem = QueueChange & { id: string; createdAt: string };

/** `reason` is the server's, or "messageAlreadySent" for an undo that could not stop its message. */
export type ItemOutcome = { result: SyncResult['result']; reason: string | null };

export type StatusMove = { from: ParcelStatus; to: ParcelStatus; areaM2: string };

/** A queue item with what the device needs to order it and to show it without the parcel cache. */
export type QueueEntry = {
  item: QueueItem;
  sequence: number;
  projectId: string;
  parcelLabel: string;
  /** The item's effect on the project's progress. */
  statusMove: StatusMove | null;
  outcome: ItemOutcome | null;
};
