import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { fetchLatestJob } from '../../services/api/imports';
import type { ImportDraft } from '../../stores/importStore';
import { useAppContext } from '../../stores/useAppContext';
import { useLiveUpdates } from '../../stores/useLiveUpdates';
import type { ImportJob } from '../../types/import';

const POLL_INTERVAL_MS = 500;

function getJobKey(projectId: string): string[] {
  return ['importJob', projectId];
}

/** The project's latest job, polled while the server works on it. */
export function useLatestJob(projectId: string): UseQueryResult<ImportJob | null> {
  const { api } = useAppContext();
  const query = useQuery({
    queryKey: getJobKey(projectId),
    queryFn: () => fetchLatestJob(api, projectId),
    refetchInterval: ({ state }) => state.data?.state === 'processing' && POLL_INTERVAL_MS,
    // A returning admin must not see a step that has ended meanwhile.
    gcTime: 0,
  });
  useLiveUpdates({ types: ['project'], projectId }, () => void query.refetch());
  return query;
}

export function useReplaceJob(): (job: ImportJob) => Promise<void> {
  const { queryClient } = useAppContext();
  return async (job) => {
    const queryKey = getJobKey(job.projectId);
    // An older response that is still on its way would overwrite the job.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, job);
  };
}

/** Sends a request that changes the job. A failure may hide a change, so it reloads the job. */
export function useJobRequest(
  { projectId }: ImportJob,
  sendRequest: () => Promise<ImportJob>,
): UseMutationResult<ImportJob, Error, void> {
  const { queryClient } = useAppContext();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: useReplaceJob(),
    onError: () => void queryClient.invalidateQueries({ queryKey: getJobKey(projectId) }),
  });
}

export function useDraft(jobId: string): [ImportDraft, (changes: ImportDraft) => void] {
  const { importStore } = useAppContext();
  const draft = useStore(importStore, (state) => state.draftsByJobId[jobId]);
  return [draft ?? {}, (changes) => importStore.getState().updateDraft(jobId, changes)];
}
