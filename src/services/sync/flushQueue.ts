import type { ItemOutcome, QueueEntry, SyncResult } from '../../types/sync';
import { ApiError, hasApiStatus } from '../api/apiError';
import { postQueueItems } from '../api/sync';
import { saveReplica } from './eviction';
import type { MemberData } from './memberData';

const MAX_BATCH_SIZE = 500;
// Below the server's limit, because each result carries a parcel and must beat the timeout.
const BATCH_SIZE = 100;
const INVALID_REQUEST_STATUSES = [400, 413, 422];
const MALFORMED_ITEM_RESULT: Omit<SyncResult, 'id'> = {
  result: 'rejected',
  reason: 'malformedItem',
  messageAlreadySent: false,
  parcel: null,
};

function getOutcome({ result, reason, messageAlreadySent }: SyncResult): ItemOutcome {
  return { result, reason: messageAlreadySent ? 'messageAlreadySent' : reason };
}

/** Extends the batch to the undos of its changes, whose messages a delayed undo could not stop. */
function selectBatch(pendingEntries: readonly QueueEntry[]): QueueEntry[] {
  const entries = pendingEntries.slice(0, MAX_BATCH_SIZE);
  const indexesById = new Map(entries.map(({ item }, index) => [item.id, index]));
  let length = BATCH_SIZE;
  entries.forEach(({ item }, index) => {
    const targetIndex = item.kind === 'undo' ? indexesById.get(item.payload.eventId) : undefined;
    if (targetIndex !== undefined && targetIndex < length) length = Math.max(length, index + 1);
  });
  return entries.slice(0, length);
}

/** If the server refuses the whole request, halves it until the item at fault is alone. */
async function sendEntries(data: MemberData, entries: QueueEntry[]): Promise<SyncResult[]> {
  const items = entries.map(({ item }) => item);
  try {
    return await postQueueItems(data.api, { memberUid: data.member.uid, items });
  } catch (error) {
    if (!hasApiStatus(error, ...INVALID_REQUEST_STATUSES)) throw error;
    if (entries.length > 1) return sendEntries(data, entries.slice(0, entries.length / 2));
    return items.map(({ id }) => ({ id, ...MALFORMED_ITEM_RESULT }));
  }
}

async function storeResultParcels(
  data: MemberData,
  entries: QueueEntry[],
  resultsById: Map<string, SyncResult>,
): Promise<void> {
  for (const projectId of new Set(entries.map((entry) => entry.projectId))) {
    const parcels = data.getProjectParcels(projectId);
    if (!parcels.isLoaded() && parcels.getCursor() === null) continue;
    const replica = await parcels.load();
    for (const { item } of entries) {
      const result = resultsById.get(item.id);
      if (result) replica.applyResult(item.payload.parcelId, result);
    }
    await saveReplica(data, projectId, replica);
  }
}

/** Sends the oldest pending items. An item leaves the queue only on its own result. */
export async function flushQueueBatch(data: MemberData): Promise<{ hasMore: boolean }> {
  const { projectList, queue } = data;
  const batch = selectBatch(queue.store.getState().pendingEntries);
  const results = await data.awaitResponse(sendEntries(data, batch));
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const entries = batch.filter(({ item }) => resultsById.has(item.id));
  if (entries.length === 0) throw new ApiError('unexpectedResponse');

  // The parcels are stored first, so a restart never shows the state from before the change.
  if (!data.isClosed) await storeResultParcels(data, entries, resultsById);
  if (data.isClosed) return { hasMore: false };

  projectList.includeEntries(
    entries.filter(({ item }) => resultsById.get(item.id)?.result === 'applied'),
  );
  await queue.settle(new Map(results.map((result) => [result.id, getOutcome(result)])));
  await data.saveRecord('projects', projectList.getServerProjects());
  return { hasMore: queue.store.getState().pendingEntries.length > 0 };
}
