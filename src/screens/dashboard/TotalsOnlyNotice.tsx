import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { useSyncState } from '../../stores/useSyncState';

export function TotalsOnlyNotice(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDateTime } = useFormatters();
  const { lastSyncAtMs } = useSyncState();

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={lastSyncAtMs ? t('outdated.title', { time: formatDateTime(lastSyncAtMs) }) : undefined}
      message={t('outdated.totalsOnly')}
    />
  );
}
