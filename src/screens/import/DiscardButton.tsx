import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useTranslateError } from '../../i18n/translateError';
import { discardJob } from '../../services/api/imports';
import { useAppContext } from '../../stores/useAppContext';
import { createStyles, useStyles } from '../../theme';
import type { ImportJob } from '../../types/import';
import { useJobRequest } from './useImportJob';

type DiscardButtonProps = { job: ImportJob };

export function DiscardButton({ job }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation('import');
  const translateError = useTranslateError();
  const styles = useStyles(makeStyles);
  const { api } = useAppContext();
  const request = useJobRequest(job, () => discardJob(api, job.id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="onHeader"
        accessibilityLabel={t('discard.action')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isLoading={request.isPending}
        error={request.error && translateError(request.error)}
        onConfirm={() => request.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  button: { marginRight: -spacing.md },
}));
