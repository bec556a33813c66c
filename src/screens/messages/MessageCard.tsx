import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, type Tone, useStyles } from '../../theme';
import type { MessageState, OutgoingMessage } from '../../types/message';

type MessageCardProps = { message: OutgoingMessage; children?: ReactNode };

const STATE_BADGES: Record<MessageState, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'time' },
  sent: { tone: 'info', icon: 'paper-plane' },
  delivered: { tone: 'success', icon: 'checkmark-done' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function MessageCard({ message, children }: MessageCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const { formatDateTime, formatTime } = useFormatters();
  const { state, error, waitReason, sendAt } = message;
  // A message that ended before a submit has no number of its own; toMasked is the current one.
  const isAddressed = state === 'queued' || message.submittedAt !== null;
  const timing = waitReason
    ? t(`outbox.waitReasons.${waitReason}`, { time: sendAt ? formatTime(sendAt) : '' })
    : formatDateTime(message.submittedAt ?? message.createdAt);

  return (
    <Card testID="message-card" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="subheading" numberOfLines={4} style={styles.title}>
          {joinDetails([message.ownerName, message.parcel.displayLabel])}
        </Text>
        <Badge label={t(`outbox.states.${state}`)} {...STATE_BADGES[state]} />
      </View>
      <Text color={state === 'cancelled' ? 'textSecondary' : 'text'}>{message.body}</Text>
      <Text variant="secondary" color={error ? 'danger' : undefined}>
        {error && (
          <>
            <Text variant="label" color="danger">
              {t(`outbox.failures.${error}`)}
            </Text>
            {' · '}
          </>
        )}
        {joinDetails([isAddressed ? message.toMasked : null, timing])}
      </Text>
      {state === 'cancelled' && <Text variant="secondary">{t('outbox.advice.cancelled')}</Text>}
      {children}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  card: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
}));
