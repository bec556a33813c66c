import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { hasTeamAccess } from '../../domain/membership';
import { useTranslateError } from '../../i18n/translateError';
import { hasErrorCode } from '../../services/api/apiError';
import { useMember } from '../../stores/useSession';
import { useSyncState } from '../../stores/useSyncState';

type DepartureSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  request: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
};

/** Confirms an action that ends the membership, after which queued changes can never be sent. */
export function DepartureSheet({
  request,
  children,
  ...sheetProps
}: DepartureSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const translateError = useTranslateError();
  const canSync = hasTeamAccess(useMember());
  const { pendingCount, syncNow } = useSyncState();
  const errorMessage = hasErrorCode(request.error, 'lastAdmin')
    ? t('account.lastAdmin')
    : request.error && translateError(request.error);

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isDestructive
      isLoading={request.isPending}
      error={errorMessage}
    >
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          title={t('account.unsentTitle', { count: pendingCount })}
          message={t('account.unsentMessage')}
          action={canSync ? { label: t('account.syncNow'), onPress: syncNow } : undefined}
        />
      )}
      {children}
    </ConfirmSheet>
  );
}
