import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';

type DiscardPendingNoticeProps = { count: number; onDiscard(): void };

export function DiscardPendingNotice({
  count,
  onDiscard,
}: DiscardPendingNoticeProps): ReactElement {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        tone="warning"
        message={t('discard.notice')}
        action={{ label: t('discard.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm', { count })}
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
