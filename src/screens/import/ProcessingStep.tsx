import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useTranslateError } from '../../i18n/translateError';
import { createStyles, useStyles, useTheme } from '../../theme';
import type { ImportJob } from '../../types/import';
import { DiscardButton } from './DiscardButton';
import { ImportHeader } from './ImportHeader';

type ProcessingStepProps = { job: ImportJob; pollError: unknown };

export function ProcessingStep({ job, pollError }: ProcessingStepProps): ReactElement {
  const { t } = useTranslation('import');
  const translateError = useTranslateError();
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const isConfirming = job.step === 'confirm';
  const header = (
    <ImportHeader
      job={job}
      step={job.columnMap ? 'preview' : 'file'}
      trailing={!isConfirming && <DiscardButton job={job} />}
    />
  );
  return (
    <Screen header={header}>
      {pollError ? <Notice tone="warning" message={translateError(pollError)} /> : null}
      <View style={styles.content}>
        <View>
          <EmptyState
            illustration={isConfirming ? 'map' : 'search'}
            title={t(`processing.${job.step}`)}
            message={t('canLeave')}
          />
        </View>
        <ActivityIndicator size="large" color={colors.primary} />
      </View>
    </Screen>
  );
}

const makeStyles = createStyles(() => ({
  content: { flexGrow: 1, justifyContent: 'center' },
}));
