import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useIsConnected } from '../../stores/useIsConnected';
import { createStyles, useStyles } from '../../theme';
import type { OutgoingMessage } from '../../types/message';
import type { Outbox } from './useOutbox';

type OutboxNoticeProps = { query: Outbox['query'] };

/** Reports a problem that affects the whole list. */
export function OutboxNotice({ query }: OutboxNoticeProps): ReactElement | null {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles(makeStyles);
  const isStale = !useIsConnected() || Boolean(query.error);
  const hasWaitReason = (reason: OutgoingMessage['waitReason']): boolean | undefined =>
    query.data?.some(({ waitReason }) => waitReason === reason);

  function findMessage(): string | null {
    if (isStale) return t('common:states.refreshFailed');
    if (hasWaitReason('noSenderNumber')) return t('templates.noSenderNumber');
    return hasWaitReason('gatewayUnreachable') ? t('outbox.gatewayUnreachable') : null;
  }

  const message = findMessage();
  if (!message) return null;
  const retryAction = { label: t('common:actions.retry'), onPress: query.refetch };
  return (
    <View style={styles.container}>
      <Notice tone="warning" message={message} action={isStale ? retryAction : undefined} />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
