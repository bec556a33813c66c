import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { describeChange, describeOutcome } from '../../../i18n/describeQueueEntry';
import { useSyncState } from '../../../stores/useSyncState';

type SyncIssueNoticesProps = { parcelId: string };

/** One notice for each of the parcel's changes that the server rejected or superseded. */
export function SyncIssueNotices({ parcelId }: SyncIssueNoticesProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { issueEntries, dismissIssue } = useSyncState();
  const entries = issueEntries.filter(({ item }) => item.payload.parcelId === parcelId);

  return (
    <>
      {entries.map((entry) => (
        <Notice
          key={entry.item.id}
          tone={entry.outcome?.result === 'rejected' ? 'danger' : 'warning'}
          title={describeChange(t, entry)}
          message={describeOutcome(t, entry)}
          action={{ label: t('issues.dismiss'), onPress: () => dismissIssue(entry.item.id) }}
        />
      ))}
    </>
  );
}
