import { useStore } from 'zustand';

import type { PickedFile } from '../../adapters/files';
import { useTranslateError } from '../../i18n/translateError';
import { uploadArchive } from '../../services/api/imports';
import type { ArchiveUpload } from '../../stores/importStore';
import { useAppContext } from '../../stores/useAppContext';
import { useToast } from '../../stores/useToast';
import { useReplaceJob } from './useImportJob';

export type ArchiveUploader = {
  upload: ArchiveUpload | undefined;
  pickFile(): void;
  startUpload(file: PickedFile): void;
  cancelUpload(): void;
};

export function useArchiveUpload(projectId: string): ArchiveUploader {
  const { adapters, importStore, uploadFile } = useAppContext();
  const upload = useStore(importStore, (state) => state.uploadsByProjectId[projectId]);
  const replaceJob = useReplaceJob();
  const showToast = useToast();
  const translateError = useTranslateError();

  function cancelUpload(): void {
    const { uploadsByProjectId, setUpload } = importStore.getState();
    uploadsByProjectId[projectId]?.controller.abort();
    setUpload(projectId, undefined);
  }

  async function sendArchive(file: PickedFile): Promise<void> {
    cancelUpload();
    const controller = new AbortController();
    const { signal } = controller;
    const initialUpload = { file, controller, fraction: 0, error: null };

    function setUpload(nextUpload: ArchiveUpload | undefined): void {
      if (!signal.aborted) importStore.getState().setUpload(projectId, nextUpload);
    }

    setUpload(initialUpload);
    try {
      const onProgress = (fraction: number): void => setUpload({ ...initialUpload, fraction });
      await replaceJob(await uploadArchive(uploadFile, projectId, { file, signal, onProgress }));
      setUpload(undefined);
    } catch (error) {
      setUpload({ ...initialUpload, error });
    }
    // A progress event can arrive after the response.
    controller.abort();
  }

  function pickFile(): void {
    adapters.files.pickZipFile().then(
      (file) => file && sendArchive(file),
      () => showToast({ message: translateError('fileUnreadable'), tone: 'danger' }),
    );
  }

  return { upload, pickFile, startUpload: (file) => void sendArchive(file), cancelUpload };
}
