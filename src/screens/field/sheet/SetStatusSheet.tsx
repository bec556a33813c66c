import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { isHigherStatus, PARCEL_STATUSES } from '../../../domain/status';
import type { Parcel, ParcelStatus } from '../../../types/parcel';
import { StatusSwatch } from '../../../components/StatusSwatch';
import { useMessageHint } from './useMessageHint';

type SetStatusSheetProps = {
  parcel: Parcel;
  onSelect(status: ParcelStatus): void;
  onClose(): void;
};

export function SetStatusSheet({ parcel, onSelect, onClose }: SetStatusSheetProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const getMessageHint = useMessageHint(parcel);
  const [backwardStatus, setBackwardStatus] = useState<ParcelStatus | null>(null);

  function applyStatus(status: ParcelStatus): void {
    onClose();
    onSelect(status);
  }

  return (
    <Sheet isVisible title={t('setStatus.title')} subtitle={parcel.displayLabel} onClose={onClose}>
      <View role="radiogroup">
        {PARCEL_STATUSES.map((status) => (
          <OptionRow
            key={status}
            label={t(`common:status.${status}`)}
            description={status === parcel.status ? t('setStatus.current') : getMessageHint(status)}
            leading={<StatusSwatch status={status} />}
            isSelected={status === parcel.status}
            onPress={() =>
              isHigherStatus(parcel.status, status)
                ? setBackwardStatus(status)
                : applyStatus(status)
            }
          />
        ))}
      </View>
      {backwardStatus && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('setStatus.confirmTitle', { status: t(`common:status.${backwardStatus}`) })}
          message={t('setStatus.confirmMessage', { parcel: parcel.displayLabel })}
          confirmLabel={t('setStatus.confirm')}
          onConfirm={() => applyStatus(backwardStatus)}
          onClose={() => setBackwardStatus(null)}
        />
      )}
    </Sheet>
  );
}
