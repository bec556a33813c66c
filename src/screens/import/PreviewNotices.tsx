import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { ImportDiff, ImportJob } from '../../types/import';

type PreviewNoticesProps = { job: ImportJob; diff: ImportDiff };

export function PreviewNotices({ job, diff }: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation('import');
  if (job.parcelsOk === 0) return <Notice tone="danger" message={t('notices.allRejected')} />;

  const matchesNoParcel = diff.addedCount === job.parcelsOk && diff.missingCount > 0;
  const lacksPhoneColumn = job.columnMap?.ownerPhone === null && job.parcelsWithoutPhone > 0;
  return (
    <>
      {job.crsAssumed && (
        <Notice
          tone="warning"
          title={t('notices.crsAssumedTitle')}
          message={t('notices.crsAssumed')}
        />
      )}
      {matchesNoParcel && <Notice tone="warning" message={t('notices.noMatch')} />}
      {diff.movedCount > 0 && (
        <Notice tone="warning" message={t('notices.moved', { count: diff.movedCount })} />
      )}
      {lacksPhoneColumn && <Notice message={t('notices.noPhoneColumn')} />}
      {job.messageCount > 0 && (
        <Notice
          tone="info"
          icon="chatbubble"
          message={t('notices.messages', { count: job.messageCount })}
        />
      )}
    </>
  );
}
