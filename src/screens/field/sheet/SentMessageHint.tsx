import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { listMessages } from '../../../services/api/messages';
import { useAppContext } from '../../../stores/useAppContext';
import { getOutboxKey, useOutboxRefresh } from '../../../stores/useOutboxRefresh';
import type { Parcel, StatusEvent } from '../../../types/parcel';

type SentMessageHintProps = { parcel: Parcel; event: StatusEvent };

/**
 * Warns that undoing `event` can no longer stop its message. Offline that is unknown, and the
 * result of the undo says so after it has synced.
 */
export function SentMessageHint({ parcel, event }: SentMessageHintProps): ReactElement | null {
  const { t } = useTranslation(['field', 'common']);
  const { api } = useAppContext();
  const { projectId, id: parcelId } = parcel;
  const queryKey = [...getOutboxKey(projectId), 'parcel', parcelId];
  useOutboxRefresh(projectId, queryKey);
  const { data } = useQuery({
    queryKey,
    queryFn: () => listMessages(api, { projectId, parcelId }),
  });

  const state = data?.messages.find(({ eventId }) => eventId === event.id)?.state;
  if (state !== 'sent' && state !== 'delivered') return null;
  return (
    <Text aria-live="polite" variant="secondary" color="warning" align="center">
      {t('sheet.messageAlreadySent', { status: t(`common:status.${event.to}`) })}
    </Text>
  );
}
