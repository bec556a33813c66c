import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslateError } from '../../i18n/translateError';
import { hasErrorCode, isConnectionError } from '../../services/api/apiError';
import type { ArchiveUpload } from '../../stores/importStore';
import { createStyles, useStyles } from '../../theme';
import { ImportHeader } from './ImportHeader';
import type { ArchiveUploader } from './useArchiveUpload';

type UploadStepProps = { upload: ArchiveUpload; uploader: ArchiveUploader };

export function UploadStep({ upload, uploader }: UploadStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const translateError = useTranslateError();
  const styles = useStyles(makeStyles);
  const { file, fraction, error } = upload;
  const header = <ImportHeader step="file" />;
  const cancelButton = (
    <Button label={t('upload.cancel')} variant="secondary" onPress={uploader.cancelUpload} />
  );

  if (error) {
    const retryButton = hasErrorCode(error, 'uploadTooLarge') ? (
      <Button label={t('file.pickOther')} icon="folder-open-outline" onPress={uploader.pickFile} />
    ) : (
      <Button
        label={t('common:actions.retry')}
        icon="refresh"
        onPress={() => uploader.startUpload(file)}
      />
    );
    const footer = (
      <>
        {retryButton}
        {cancelButton}
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration={isConnectionError(error) ? 'offline' : 'file'}
          badge="error"
          title={t('upload.failedTitle')}
          message={translateError(error)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={cancelButton}>
      <EmptyState illustration="file" title={t('upload.title')} message={t('canLeave')} />
      <Card>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fileName}>
            {file.name}
          </Text>
          <Text variant="bodyStrong">{`${Math.floor(fraction * 100)}%`}</Text>
        </View>
        <ProgressBar fraction={fraction} accessibilityLabel={t('upload.title')} />
      </Card>
    </Screen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  labels: { flexDirection: 'row', gap: spacing.md },
  fileName: { flex: 1 },
}));
