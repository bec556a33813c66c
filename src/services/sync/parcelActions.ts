import { applyQueueItem } from '../../domain/overlay';
import { getNextStatus } from '../../domain/status';
import { findUndoOption } from '../../domain/undo';
import type { Parcel, ParcelStatus } from '../../types/parcel';
import type { QueueChange, QueueItem } from '../../types/sync';
import { writeChange } from './eviction';
import type { MemberData } from './memberData';

/** "ignored": the action no longer applies to the parcel as displayed, and nothing was changed. */
export type ActionResult = 'saved' | 'ignored' | 'storageFull';

/** The actions never reject. Each resolves once its change is stored and displayed. */
export type ParcelActions = {
  /** Ignored unless the parcel is still at `from`, so that a repeated tap advances once. */
  advanceStatus(parcelId: string, from: ParcelStatus): Promise<ActionResult>;
  /** For admins. Like `advanceStatus`, it requires the parcel to be at `from`. */
  setStatus(parcelId: string, from: ParcelStatus, to: ParcelStatus): Promise<ActionResult>;
  /** Ignored unless `eventId` is still the change that "Undo last" would revert. */
  undoChange(parcelId: string, eventId: string): Promise<ActionResult>;
  saveNote(parcelId: string, note: string): Promise<ActionResult>;
};

type CreateChange = (parcel: Parcel, nowMs: number) => QueueChange | null;

export function createParcelActions(data: MemberData, projectId: string): ParcelActions {
  const { adapters, member, queue, statusStore } = data;

  async function storeItem(parcel: Parcel, item: QueueItem): Promise<boolean> {
    const { status: from, areaM2, displayLabel: parcelLabel } = parcel;
    const to = applyQueueItem(parcel, item, member.uid).status;
    const statusMove = from === to ? null : { from, to, areaM2 };
    return writeChange(data, projectId, () =>
      queue.enqueue({ item, projectId, parcelLabel, statusMove }),
    );
  }

  async function enqueueChange(
    parcelId: string,
    createChange: CreateChange,
  ): Promise<ActionResult> {
    const replica = await data.getProjectParcels(projectId).load();
    const parcel = replica.view.getParcel(parcelId);
    const nowMs = adapters.clock.now();
    const change = parcel && createChange(parcel, nowMs);
    if (!change) return 'ignored';

    const createdAt = new Date(nowMs).toISOString();
    const item = { ...change, id: adapters.idGenerator.generateId(), createdAt };
    const isStored = await storeItem(parcel, item);
    statusStore.setState({ isStorageFull: !isStored });
    return isStored ? 'saved' : 'storageFull';
  }

  function runAction(parcelId: string, createChange: CreateChange): Promise<ActionResult> {
    return queue.mutex
      .runExclusive(() => enqueueChange(parcelId, createChange))
      .catch((error: unknown) => {
        adapters.crashReporter.reportError(error);
        return 'storageFull';
      });
  }

  const setStatus: ParcelActions['setStatus'] = (parcelId, from, to) =>
    runAction(parcelId, ({ status }) =>
      status === from && to !== from
        ? { kind: 'statusChange', payload: { parcelId, from, to } }
        : null,
    );

  return {
    setStatus,
    advanceStatus: (parcelId, from) => setStatus(parcelId, from, getNextStatus(from) ?? from),

    undoChange: (parcelId, eventId) =>
      runAction(parcelId, ({ history }, nowMs) =>
        findUndoOption(history, member.uid, nowMs)?.event.id === eventId
          ? { kind: 'undo', payload: { parcelId, eventId } }
          : null,
      ),

    saveNote: (parcelId, note) =>
      runAction(parcelId, (parcel) =>
        parcel.note === note ? null : { kind: 'note', payload: { parcelId, note } },
      ),
  };
}
