import { type ReactElement, useState } from 'react';

import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { DoneStep } from './DoneStep';
import { FailureStep } from './FailureStep';
import { FileStep } from './FileStep';
import { ImportHeader } from './ImportHeader';
import { ProcessingStep } from './ProcessingStep';
import { ReviewSteps } from './ReviewSteps';
import { UploadStep } from './UploadStep';
import { useArchiveUpload } from './useArchiveUpload';
import { useLatestJob } from './useImportJob';

export function ImportScreen({ navigation, route }: RootScreenProps<'Import'>): ReactElement {
  const { projectId } = route.params;
  const query = useLatestJob(projectId);
  const uploader = useArchiveUpload(projectId);
  const job = query.data;

  // A job that was confirmed before this visit is history, not a result to announce.
  const [watchedJobId, setWatchedJobId] = useState<string>();
  if (job && job.state !== 'confirmed' && job.id !== watchedJobId) setWatchedJobId(job.id);

  if (uploader.upload) return <UploadStep upload={uploader.upload} uploader={uploader} />;
  if (job === undefined) {
    return (
      <Screen header={<ImportHeader />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (job?.state === 'processing') return <ProcessingStep job={job} pollError={query.error} />;
  if (job?.state === 'failed') return <FailureStep job={job} onPickFile={uploader.pickFile} />;
  if (job?.state === 'needsMapping' || job?.state === 'previewReady') {
    return <ReviewSteps key={job.id} job={job} onPickFile={uploader.pickFile} />;
  }
  if (job?.state === 'confirmed' && job.id === watchedJobId) {
    const openMap = (): void => navigation.popTo('Project', { projectId, screen: 'Map' });
    return <DoneStep job={job} onOpenMap={openMap} />;
  }
  return <FileStep previousJob={job} onPickFile={uploader.pickFile} />;
}
