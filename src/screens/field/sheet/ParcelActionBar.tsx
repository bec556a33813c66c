import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Notice } from '../../../components/Notice';
import { useTranslateError } from '../../../i18n/translateError';
import { createStyles, useStyles } from '../../../theme';
import type { DisplayedParcel } from '../../../types/parcel';
import { NextStatusButton } from './NextStatusButton';
import { SentMessageHint } from './SentMessageHint';
import { useDirections } from './useDirections';
import type { StatusActions } from './useStatusActions';
import { useUndoCountdown } from './useUndoCountdown';

/** `actions` is null when the member may not change the parcel. */
type ParcelActionBarProps = { parcel: DisplayedParcel; actions: StatusActions | null };

function formatCountdown(remainingMs: number): string {
  const seconds = Math.floor(remainingMs / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ParcelActionBar({ parcel, actions }: ParcelActionBarProps): ReactElement {
  const { t } = useTranslation('field');
  const translateError = useTranslateError();
  const styles = useStyles(makeStyles);
  const directions = useDirections(parcel);
  const undo = useUndoCountdown(parcel);

  return (
    <>
      {directions.notice && <Notice tone="info" icon="navigate" message={directions.notice} />}
      {actions?.isStorageFull && <InlineError message={translateError('storageFull')} />}
      {actions && undo && <SentMessageHint parcel={parcel} event={undo.event} />}
      <View style={styles.row}>
        <Button
          label={t('sheet.navigate')}
          icon="navigate"
          variant={actions ? 'secondary' : 'primary'}
          size={actions ? 'compact' : 'regular'}
          onPress={directions.navigate}
          style={styles.navigate}
        />
        {actions && (
          <Button
            label={
              undo
                ? t('sheet.undoCountdown', { time: formatCountdown(undo.remainingMs) })
                : t('sheet.undo')
            }
            accessibilityLabel={t('sheet.undo')}
            icon="arrow-undo"
            variant="secondary"
            size="compact"
            isDisabled={!undo || actions.isLocked}
            onPress={() => undo && actions.undoEvent(undo.event.id)}
            style={styles.undo}
          />
        )}
      </View>
      {actions && <NextStatusButton parcel={parcel} actions={actions} />}
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  navigate: { flex: 4, minHeight: 52 },
  undo: { flex: 5 },
}));
