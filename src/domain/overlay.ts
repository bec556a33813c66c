import type { Parcel } from '../types/parcel';
import type { QueueItem } from '../types/sync';
import { isChangeApplicable, recomputeStatus } from './status';

/**
 * Predicts the parcel after the server has applied `item`. It changes nothing if the parcel
 * already reflects the item, which happens when a response was lost.
 */
export function applyQueueItem(parcel: Parcel, item: QueueItem, memberUid: string): Parcel {
  switch (item.kind) {
    case 'note':
      return { ...parcel, note: item.payload.note };

    case 'statusChange': {
      if (parcel.history.some(({ id }) => id === item.id)) return parcel;
      const { from, to } = item.payload;
      const applied = isChangeApplicable(parcel.status, item.payload);
      const event = { id: item.id, from, to, by: memberUid, at: item.createdAt, applied };
      const history = [...parcel.history, { ...event, undone: false }];
      return { ...parcel, history, status: applied ? to : parcel.status };
    }

    case 'undo': {
      const target = parcel.history.find(({ id }) => id === item.payload.eventId);
      if (!target || target.undone) return parcel;
      const history = parcel.history.map((event) =>
        event === target ? { ...event, undone: true } : event,
      );
      return { ...parcel, history, status: recomputeStatus(history) };
    }
  }
}
