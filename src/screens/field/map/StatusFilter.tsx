import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/OptionSheet';
import { STATUS_ICONS } from '../../../components/StatusBadge';
import { PARCEL_STATUSES } from '../../../domain/status';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme';
import type { ParcelStatus, Progress } from '../../../types/parcel';
import { StatusSwatch } from '../../../components/StatusSwatch';
import { MapButton } from './MapButton';

type StatusFilterProps = {
  progress: Progress;
  value: ParcelStatus | null;
  onChange(value: ParcelStatus | null): void;
};

export function StatusFilter({ progress, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const { formatPyeong } = useFormatters();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const getLabel = (status: ParcelStatus | null): string =>
    status ? t(`common:status.${status}`) : t('map.allStatuses');

  const options = [null, ...PARCEL_STATUSES].map((status) => {
    const { parcelCount: count, areaM2 } = status
      ? progress.statusTotals[status]
      : { parcelCount: progress.parcelCount, areaM2: progress.totalAreaM2 };
    return {
      value: status,
      label: getLabel(status),
      description: `${t('common:units.parcelCount', { count })} · ${formatPyeong(areaM2)}`,
      leading: <StatusSwatch status={status} />,
    };
  });

  return (
    <>
      <MapButton
        isMenu
        accessibilityLabel={t('map.filterLabel', { status: getLabel(value) })}
        icon={value ? STATUS_ICONS[value] : 'funnel-outline'}
        iconColor={value ? theme.status[value].text : undefined}
        label={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('map.filter')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
