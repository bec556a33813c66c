import { COMPLETE_PERCENT } from '../../domain/progress';
import type { MemberData } from './memberData';
import type { ParcelReplica } from './parcelReplica';

function isProjectUnfinished(data: MemberData, projectId: string): boolean {
  const project = data.projectList.getServerProjects().find(({ id }) => id === projectId);
  return project !== undefined && project.progressPercent !== COMPLETE_PERCENT;
}

/** Returns the stored projects, least needed first: finished ones, then by end date. */
function listStoredProjectIds(data: MemberData): string[] {
  const projects = data.projectList.getServerProjects();
  const getSortKey = (projectId: string): string => {
    const endDate = projects.find(({ id }) => id === projectId)?.endDate ?? '';
    return `${Number(isProjectUnfinished(data, projectId))}${endDate}`;
  };
  return Object.keys(data.cacheStorage.store.getState().manifests).sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

/** Repeats a failing `write`, first removing one more stored project each time. */
async function writeWithEviction(
  data: MemberData,
  write: () => Promise<void>,
  isEvictable: (projectId: string) => boolean,
): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    const projectId = listStoredProjectIds(data).find(isEvictable);
    if (projectId === undefined || data.isClosed) return false;
    return data.cacheStorage.removeProject(projectId).then(
      () => writeWithEviction(data, write, isEvictable),
      () => false,
    );
  }
}

/** A change outranks every cache except a complete copy of the project being worked on. */
export function writeChange(
  data: MemberData,
  projectId: string,
  write: () => Promise<void>,
): Promise<boolean> {
  const isComplete = data.cacheStorage.store.getState().manifests[projectId]?.isComplete;
  return writeWithEviction(data, write, (storedId) => storedId !== projectId || !isComplete);
}

/** Evicts only finished projects, so that two unfinished ones never displace each other in turn. */
export function saveReplica(
  data: MemberData,
  projectId: string,
  replica: ParcelReplica,
): Promise<boolean> {
  const isEvictable = (storedId: string): boolean =>
    storedId !== projectId && !isProjectUnfinished(data, storedId);
  return writeWithEviction(data, () => replica.save(), isEvictable);
}
