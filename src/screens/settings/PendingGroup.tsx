import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { describeChange } from '../../i18n/describeQueueEntry';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueueEntry } from '../../types/sync';

type PendingGroupProps = { entries: readonly QueueEntry[] };

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

export function PendingGroup({ entries }: PendingGroupProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDateTime } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <ListGroup title={t('sync.pendingLabel')}>
      {entries.slice(0, rowCount).map((entry) => (
        <ListRow
          key={entry.item.id}
          title={entry.parcelLabel}
          subtitle={`${describeChange(t, entry)} · ${formatDateTime(entry.item.createdAt)}`}
        />
      ))}
      {entries.length > rowCount && (
        <Button
          label={t('sync.showMore', { count: entries.length - rowCount })}
          variant="ghost"
          size="compact"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListGroup>
  );
}
