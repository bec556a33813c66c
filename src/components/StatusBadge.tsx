import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme';
import type { ParcelStatus } from '../types/parcel';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const STATUS_ICONS: Record<ParcelStatus, IconName> = {
  received: 'ellipse-outline',
  scheduled: 'calendar',
  started: 'play',
  completed: 'checkmark-circle',
};

type StatusBadgeProps = { status: ParcelStatus };

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Badge label={t(`status.${status}`)} icon={STATUS_ICONS[status]} tone={theme.status[status]} />
  );
}
