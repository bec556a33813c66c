import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppContext } from '../../stores/useAppContext';
import { useMember } from '../../stores/useSession';
import type { QueueEntry } from '../../types/sync';

type AccountGroupProps = { pendingEntries: readonly QueueEntry[]; onOpenAccount(): void };

const MAX_LABEL_COUNT = 3;

export function AccountGroup({ pendingEntries, onOpenAccount }: AccountGroupProps): ReactElement {
  const { t } = useTranslation('settings');
  const { session } = useAppContext();
  const member = useMember();
  const [isConfirming, setIsConfirming] = useState(false);

  const parcelLabels = [...new Set(pendingEntries.map(({ parcelLabel }) => parcelLabel))];
  const labels = parcelLabels.slice(0, MAX_LABEL_COUNT).join(', ');
  const hiddenCount = parcelLabels.length - MAX_LABEL_COUNT;

  return (
    <>
      <ListGroup title={t('account.title')}>
        <ListRow
          icon="person-outline"
          title={t('account.open')}
          subtitle={member.email}
          onPress={onOpenAccount}
        />
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          isDestructive
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive
        onConfirm={session.signOut}
        onClose={() => setIsConfirming(false)}
      >
        {pendingEntries.length > 0 && (
          <>
            <Notice
              tone="warning"
              title={t('signOut.unsentTitle', { count: pendingEntries.length })}
              message={
                hiddenCount > 0 ? t('signOut.moreParcels', { labels, count: hiddenCount }) : labels
              }
            />
            <Text color="textSecondary">{t('signOut.unsentMessage')}</Text>
          </>
        )}
      </ConfirmSheet>
    </>
  );
}
