import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { useTranslateError } from '../../i18n/translateError';
import { confirmJob } from '../../services/api/imports';
import { useAppContext } from '../../stores/useAppContext';
import { createStyles, useStyles } from '../../theme';
import type { ImportDiff, ImportJob } from '../../types/import';
import { useDraft, useJobRequest } from './useImportJob';

type ConfirmFooterProps = { job: ImportJob; diff: ImportDiff };

export function ConfirmFooter({ job, diff }: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation('import');
  const translateError = useTranslateError();
  const styles = useStyles(makeStyles);
  const { api } = useAppContext();
  const [draft, updateDraft] = useDraft(job.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const removeMissing = Boolean(draft.removeMissing) && diff.removableCount > 0;
  const request = useJobRequest(job, () =>
    confirmJob(api, job.id, { removeMissing, columnMap: job.columnMap }),
  );
  const error = request.error && translateError(request.error);
  const needsConfirmation = removeMissing || job.messageCount > 0;

  return (
    <>
      <InlineError message={isSheetVisible ? null : error} />
      <View style={styles.buttons}>
        <Button
          label={t('confirm.editMapping')}
          variant="secondary"
          isDisabled={request.isPending}
          onPress={() => updateDraft({ isMappingAccepted: false })}
          style={styles.mappingButton}
        />
        <Button
          label={t('confirm.action', { count: job.parcelsOk })}
          isDisabled={job.parcelsOk === 0}
          isLoading={request.isPending}
          onPress={() => (needsConfirmation ? setIsSheetVisible(true) : request.mutate())}
          style={styles.mainButton}
        />
      </View>
      <ConfirmSheet
        isVisible={isSheetVisible}
        isDestructive={removeMissing}
        title={t('confirm.title', { count: job.parcelsOk })}
        confirmLabel={t(removeMissing ? 'confirm.importAndRemove' : 'confirm.importAndSend')}
        isLoading={request.isPending}
        error={error}
        onConfirm={() => request.mutate()}
        onClose={() => setIsSheetVisible(false)}
      >
        {removeMissing && (
          <Notice tone="warning" message={t('confirm.removal', { count: diff.removableCount })} />
        )}
        {job.messageCount > 0 && (
          <Notice
            tone="info"
            icon="chatbubble"
            message={t('notices.messages', { count: job.messageCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mappingButton: { minWidth: 96 },
  mainButton: { flex: 1 },
}));
