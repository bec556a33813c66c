import { fetchParcelPage } from '../api/sync';
import { saveReplica } from './eviction';
import type { MemberData } from './memberData';

export async function discardProject(data: MemberData, projectId: string): Promise<void> {
  await data.cacheStorage.removeProject(projectId);
  data.getProjectParcels(projectId).unload('notFound');
}

/** Downloads, applies and stores the next page of a project's changes. */
export async function pullParcelPage(
  data: MemberData,
  projectId: string,
): Promise<{ hasMore: boolean }> {
  const parcels = data.getProjectParcels(projectId);
  const isObserved = (): boolean => parcels.observerCount > 0;
  if (isObserved()) await parcels.load();
  const since = parcels.getCursor();
  const request = fetchParcelPage(data.api, { memberUid: data.member.uid, projectId, since });
  const page = await data.awaitResponse(request);
  if (data.isClosed) return { hasMore: false };

  const isRestart = since === null || page.reset;
  const isEmpty = page.parcels.length === 0 && page.removedIds.length === 0 && !page.hasMore;
  const isStored = data.cacheStorage.store.getState().manifests[projectId]?.isComplete;
  if (isEmpty && !isRestart && isStored && !parcels.isLoaded()) return { hasMore: false };

  let replica = await parcels.load();
  // Loading drops the cursor of a damaged copy, which this delta therefore cannot extend.
  if (!isRestart && replica.cache.cursor !== since) return { hasMore: true };
  const isReplacingParcels = isRestart && replica.view.getParcelCount() > 0;
  if (isRestart) {
    await data.cacheStorage.removeProject(projectId);
    replica = replica.createRestartedReplica();
    parcels.replaceReplica(replica);
    parcels.store.setState({ downloadTotalCount: page.totalCount });
  }

  replica.applyPage(page);
  if (isReplacingParcels || !page.hasMore) parcels.publishParcels();
  parcels.publishLoadState();

  const isSaved = await saveReplica(data, projectId, replica);
  return { hasMore: page.hasMore && (isSaved || isObserved()) };
}
