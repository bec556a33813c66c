import { isSameColumnMap } from '../../domain/columnMap';
import { saveColumnMap } from '../../services/api/imports';
import { useAppContext } from '../../stores/useAppContext';
import type { ColumnMap, ImportJob } from '../../types/import';
import { useDraft, useJobRequest } from './useImportJob';

type Mapping = {
  columnMap: ColumnMap;
  isSaving: boolean;
  error: unknown;
  changeColumnMap(changes: Partial<ColumnMap>): void;
  openPreview(): void;
};

const ACCEPTED_DRAFT = { columnMap: undefined, isMappingAccepted: true };

export function useMapping(job: ImportJob): Mapping {
  const { api } = useAppContext();
  const [draft, updateDraft] = useDraft(job.id);
  const savedColumnMap = job.columnMap ?? { parcelNo: [] };
  const columnMap = draft.columnMap ?? savedColumnMap;
  const request = useJobRequest(job, () => saveColumnMap(api, job.id, columnMap));

  function openPreview(): void {
    if (isSameColumnMap(columnMap, savedColumnMap)) return updateDraft(ACCEPTED_DRAFT);
    // The step has unmounted by the time the job is replaced, which would drop a mutate callback.
    request.mutateAsync().then(
      () => updateDraft(ACCEPTED_DRAFT),
      () => undefined,
    );
  }

  return {
    columnMap,
    isSaving: request.isPending,
    error: request.error,
    changeColumnMap: (changes) => updateDraft({ columnMap: { ...columnMap, ...changes } }),
    openPreview,
  };
}
