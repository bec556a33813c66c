import vectors from '../../test-vectors/status.json';
import { createParcel } from '../testing/server/createRecords';
import type { QueueItem } from '../types/sync';
import { applyQueueItem } from './overlay';

test.each(vectors.scenarios)("predicts the server's status when $name", ({ items, expected }) => {
  const acceptedItems = items.filter(({ result }) => result !== 'rejected');

  const parcel = acceptedItems.reduce(
    (current, item) => applyQueueItem(current, item as unknown as QueueItem, item.by),
    createParcel(1),
  );

  expect(parcel.status).toBe(expected.status);
});
