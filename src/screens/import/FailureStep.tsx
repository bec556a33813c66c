import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ImportErrorCode, ImportJob } from '../../types/import';
import { DiscardButton } from './DiscardButton';
import { ImportHeader } from './ImportHeader';

type FailureStepProps = { job: ImportJob; onPickFile(): void };

const MAP_ERROR_CODES: ImportErrorCode[] = ['unsupportedCrs', 'coordinatesOutOfBounds'];

export function FailureStep({ job, onPickFile }: FailureStepProps): ReactElement {
  const { t } = useTranslation('import');
  const errorCode = job.errorCode ?? 'processingFailed';
  const { title, cause, fix } = describeFailure(t, errorCode, job.errorSubjects.join(', '));
  return (
    <Screen
      header={<ImportHeader job={job} trailing={<DiscardButton job={job} />} />}
      footer={
        <Button label={t('file.pickOther')} icon="folder-open-outline" onPress={onPickFile} />
      }
    >
      <EmptyState
        illustration={MAP_ERROR_CODES.includes(errorCode) ? 'map' : 'file'}
        badge="error"
        title={title}
        message={`${cause}\n${t('nothingChanged')}`}
      />
      <Card>
        <Text variant="subheading">{t('howToFix')}</Text>
        <Text color="textSecondary">{fix}</Text>
      </Card>
    </Screen>
  );
}

function describeFailure(
  t: TFunction<'import'>,
  errorCode: ImportErrorCode,
  subjects: string,
): { title: string; cause: string; fix: string } {
  let kind: ImportErrorCode | 'unknownCrs' | 'strayShape' = errorCode;
  if (errorCode === 'unsupportedCrs' && !subjects) kind = 'unknownCrs';
  if (errorCode === 'coordinatesOutOfBounds' && subjects) kind = 'strayShape';
  return {
    title: t(`failures.${kind}.title`),
    cause: t(`failures.${kind}.cause`, { subjects }),
    fix: t(`failures.${kind}.fix`),
  };
}
