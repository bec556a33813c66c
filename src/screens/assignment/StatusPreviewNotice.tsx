import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useTranslateError } from '../../i18n/translateError';
import type { Direction, StatusChangePreview } from '../../types/assignment';

type StatusPreviewNoticeProps = {
  query: UseQueryResult<StatusChangePreview>;
  direction: Direction;
};

const SKELETON_HEIGHT = 64;

export function StatusPreviewNotice({ query, direction }: StatusPreviewNoticeProps): ReactElement {
  const { t } = useTranslation(['assignment', 'common']);
  const translateError = useTranslateError();

  if (!query.data) {
    if (!query.error) return <Skeleton height={SKELETON_HEIGHT} />;
    const action = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
    return <Notice tone="danger" message={translateError(query.error)} action={action} />;
  }

  const { skippedCount, messageCount, invalidNumberCount } = query.data;
  const sentences = [
    skippedCount > 0 && t(`status.${direction}.skipped`, { count: skippedCount }),
    invalidNumberCount > 0 && t('status.invalidNumbers', { count: invalidNumberCount }),
    direction === 'backward' && t('status.cancelsMessages'),
  ];
  const details = sentences.filter(Boolean).join(' ');
  const summary =
    messageCount > 0 ? t('status.messageCount', { count: messageCount }) : t('status.noMessages');
  return (
    <Notice
      tone={messageCount > 0 ? 'warning' : 'neutral'}
      icon="chatbubble-ellipses"
      title={details && summary}
      message={details || summary}
    />
  );
}
