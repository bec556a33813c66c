import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useTranslateError } from '../../i18n/translateError';
import { useFormatters } from '../../i18n/useFormatters';
import { isConnectionError } from '../../services/api/apiError';
import { useSyncState } from '../../stores/useSyncState';

type OutdatedNoticeProps = { fetchedAtMs: number; error: unknown };

export function OutdatedNotice({ fetchedAtMs, error }: OutdatedNoticeProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDateTime } = useFormatters();
  const translateError = useTranslateError();
  const { pendingCount } = useSyncState();
  const isOffline = !error || isConnectionError(error);
  const sentences = [isOffline ? t('outdated.offline') : translateError(error)];
  if (pendingCount > 0) sentences.push(t('outdated.pending', { count: pendingCount }));

  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline' : 'warning'}
      title={t('outdated.title', { time: formatDateTime(fetchedAtMs) })}
      message={sentences.join(' ')}
    />
  );
}
