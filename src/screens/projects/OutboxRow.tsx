import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useOutboxCounts } from '../../stores/useOutboxCounts';

type OutboxRowProps = { projectId: string; onPress(): void };

export function OutboxRow({ projectId, onPress }: OutboxRowProps): ReactElement {
  const { t } = useTranslation('projects');
  const { failed = 0, queued = 0 } = useOutboxCounts({ projectId }).data ?? {};

  function getSubtitle(): string {
    if (failed > 0) return t('more.failedMessageCount', { count: failed });
    return queued > 0 ? t('more.queuedMessageCount', { count: queued }) : t('more.outboxHint');
  }

  return (
    <ListRow
      icon="paper-plane-outline"
      title={t('more.outbox')}
      subtitle={getSubtitle()}
      subtitleColor={failed > 0 ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}
