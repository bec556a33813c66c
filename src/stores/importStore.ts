import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedFile } from '../adapters/files';
import type { ColumnMap } from '../types/import';

export type ArchiveUpload = {
  file: PickedFile;
  controller: AbortController;
  fraction: number;
  error: unknown;
};

/** The admin's choices for a job that the server does not have yet. */
export type ImportDraft = {
  columnMap?: ColumnMap;
  isMappingAccepted?: boolean;
  removeMissing?: boolean;
};

type ImportState = {
  uploadsByProjectId: Partial<Record<string, ArchiveUpload>>;
  draftsByJobId: Partial<Record<string, ImportDraft>>;
  setUpload(projectId: string, upload: ArchiveUpload | undefined): void;
  updateDraft(jobId: string, changes: ImportDraft): void;
};

export type ImportStore = StoreApi<ImportState>;

/** Outlives the import screen, so that leaving it stops no upload and loses no choice. */
export function createImportStore(): ImportStore {
  return createStore<ImportState>((set) => ({
    uploadsByProjectId: {},
    draftsByJobId: {},
    setUpload: (projectId, upload) =>
      set((state) => ({
        uploadsByProjectId: { ...state.uploadsByProjectId, [projectId]: upload },
      })),
    updateDraft: (jobId, changes) =>
      set(({ draftsByJobId }) => ({
        draftsByJobId: { ...draftsByJobId, [jobId]: { ...draftsByJobId[jobId], ...changes } },
      })),
  }));
}
