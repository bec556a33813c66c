import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { countMovingParcels } from '../../domain/assignment';
import { PARCEL_STATUSES } from '../../domain/status';
import { useTranslateError } from '../../i18n/translateError';
import { type BulkSheetProps, SelectionSheet } from './SelectionSheet';
import { StatusPreviewNotice } from './StatusPreviewNotice';
import { StatusSwatch } from '../../components/StatusSwatch';
import { useStatusChange } from './useStatusChange';

export function StatusSheet(props: BulkSheetProps): ReactElement {
  const { t } = useTranslation(['assignment', 'common']);
  const translateError = useTranslateError();
  const change = useStatusChange(props);
  const { direction, previewQuery } = change;
  const { selection, onClose } = props;
  const options = PARCEL_STATUSES.map((status) => ({
    status,
    count: countMovingParcels(selection.statusTotals, status, direction),
  })).filter(({ status, count }) => count > 0 || status === change.status);

  const changedCount =
    previewQuery.data?.changedCount ??
    options.find(({ status }) => status === change.status)?.count;

  const footer = (
    <>
      {change.status && <StatusPreviewNotice query={previewQuery} direction={direction} />}
      <InlineError message={change.saveError ? translateError(change.saveError) : null} />
      <Button
        variant={direction === 'forward' ? 'primary' : 'danger'}
        label={
          changedCount === undefined
            ? t('status.choose')
            : t(`status.${direction}.confirm`, { count: changedCount })
        }
        isDisabled={!previewQuery.data?.changedCount}
        isLoading={change.isSaving || previewQuery.isLoading}
        onPress={change.confirmChange}
      />
    </>
  );

  return (
    <SelectionSheet
      title={t(`status.${direction}.title`)}
      selection={selection}
      footer={footer}
      isSaving={change.isSaving}
      onClose={onClose}
    >
      <View>
        {options.map(({ status, count }) => (
          <OptionRow
            key={status}
            label={t(`common:status.${status}`)}
            description={t('status.moving', { count })}
            leading={<StatusSwatch status={status} />}
            isSelected={status === change.status}
            onPress={() => change.selectStatus(status)}
          />
        ))}
        {options.length === 0 && (
          <Text color="textSecondary">{t(`status.${direction}.unavailable`)}</Text>
        )}
      </View>
      <Button
        variant="ghost"
        size="compact"
        icon={direction === 'forward' ? 'arrow-undo-outline' : 'arrow-redo-outline'}
        label={t(`status.${direction}.switchDirection`)}
        onPress={change.switchDirection}
      />
    </SelectionSheet>
  );
}
