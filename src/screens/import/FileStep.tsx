import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormIntro } from '../../components/FormIntro';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../i18n/useFormatters';
import type { ImportJob } from '../../types/import';
import { ImportHeader } from './ImportHeader';

type FileStepProps = { previousJob: ImportJob | null; onPickFile(): void };

const REQUIREMENTS = [
  { name: 'files', icon: 'documents-outline' },
  { name: 'crs', icon: 'globe-outline' },
  { name: 'columns', icon: 'list-outline' },
  { name: 'limits', icon: 'speedometer-outline' },
] as const;

export function FileStep({ previousJob, onPickFile }: FileStepProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatDateTime } = useFormatters();
  return (
    <Screen
      header={<ImportHeader step="file" />}
      footer={<Button label={t('file.pick')} icon="folder-open-outline" onPress={onPickFile} />}
    >
      <FormIntro heading={t('file.title')} description={t('file.message')} />
      {previousJob?.state === 'confirmed' && (
        <Notice
          tone="success"
          title={t('file.previousTitle', { time: formatDateTime(previousJob.createdAt) })}
          message={t('file.previousMessage', {
            fileName: previousJob.fileName,
            count: previousJob.parcelsOk,
          })}
        />
      )}
      <ListGroup>
        {REQUIREMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`file.${name}.title`)}
            subtitle={t(`file.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
