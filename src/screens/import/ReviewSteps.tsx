import type { ReactElement } from 'react';

import type { ImportJob } from '../../types/import';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { useDraft } from './useImportJob';

type ReviewStepsProps = { job: ImportJob; onPickFile(): void };

/** The admin sees the mapping first, even when the server's suggestion already has a preview. */
export function ReviewSteps({ job, onPickFile }: ReviewStepsProps): ReactElement {
  const [draft] = useDraft(job.id);
  if (draft.isMappingAccepted && job.diff) return <PreviewStep job={job} diff={job.diff} />;
  return <MappingStep job={job} onPickFile={onPickFile} />;
}
