import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { describeChange, describeOutcome } from '../../i18n/describeQueueEntry';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueueEntry } from '../../types/sync';
import { IssueRow } from './IssueRow';

type IssueGroupProps = {
  entries: readonly QueueEntry[];
  unreadableIds: readonly string[];
  onDismiss(itemId: string): void;
};

// Dismissing these reveals the next ones, so that none is dismissed unseen.
const MAX_ROW_COUNT = 20;

export function IssueGroup({ entries, unreadableIds, onDismiss }: IssueGroupProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDateTime } = useFormatters();
  const issues = [
    ...unreadableIds.map((id) => ({
      id,
      title: t('issues.unreadableTitle'),
      reason: t('issues.unreadable'),
      isRejected: true,
    })),
    ...entries.map((entry) => ({
      id: entry.item.id,
      title: entry.parcelLabel,
      subtitle: `${describeChange(t, entry)} · ${formatDateTime(entry.item.createdAt)}`,
      reason: describeOutcome(t, entry),
      isRejected: entry.outcome?.result === 'rejected',
    })),
  ];
  const visibleIssues = issues.slice(0, MAX_ROW_COUNT);

  return (
    <ListGroup title={t('issues.title', { count: issues.length })}>
      {visibleIssues.map(({ id, ...issue }) => (
        <IssueRow key={id} {...issue} onDismiss={() => onDismiss(id)} />
      ))}
      {visibleIssues.length > 1 && (
        <Button
          label={t('issues.dismissListed', { count: visibleIssues.length })}
          variant="ghost"
          size="compact"
          onPress={() => visibleIssues.forEach(({ id }) => onDismiss(id))}
        />
      )}
    </ListGroup>
  );
}
