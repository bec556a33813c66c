import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { joinDetails } from '../../i18n/joinDetails';
import type { ImportJob } from '../../types/import';
import { type ImportStep, StepIndicator } from './StepIndicator';

type ImportHeaderProps = {
  step?: ImportStep;
  job?: ImportJob;
  trailing?: ReactNode;
  overlap?: ReactNode;
};

export function ImportHeader({ step, job, ...headerProps }: ImportHeaderProps): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const rowCountLabel = job?.rowCount ? t('rowCount', { count: job.rowCount }) : null;
  return (
    <Header
      title={t('title')}
      subtitle={joinDetails([job?.fileName, rowCountLabel])}
      onBack={() => navigation.goBack()}
      {...headerProps}
    >
      {step && <StepIndicator step={step} />}
    </Header>
  );
}
