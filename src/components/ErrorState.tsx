import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTranslateError } from '../i18n/translateError';
import { isConnectionError } from '../services/api/apiError';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry(): void; isRetrying?: boolean };

/** A failed load: the offline picture for a connection error, otherwise the translated error. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const action = {
    label: t('actions.retry'),
    icon: 'refresh',
    onPress: onRetry,
    isLoading: isRetrying,
  } as const;

  if (isConnectionError(error)) {
    return (
      <EmptyState
        illustration="offline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="drone"
      badge="error"
      title={t('states.errorTitle')}
      message={translateError(error)}
      action={action}
    />
  );
}
