import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

type OutboxRowProps = { projectId: string; onPress(): void };

export function OutboxRow({ onPress }: OutboxRowProps): ReactElement {
  const { t } = useTranslation('projects');
  return (
    <ListRow
      icon="paper-plane-outline"
      title={t('more.outbox')}
      subtitle={t('more.outboxHint')}
      onPress={onPress}
    />
  );
}
