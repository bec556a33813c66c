import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FormIntro } from '../../components/FormIntro';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { ATTRIBUTE_FIELDS } from '../../domain/columnMap';
import { useTranslateError } from '../../i18n/translateError';
import type { ImportJob } from '../../types/import';
import { AttributeColumnField } from './AttributeColumnField';
import { DiscardButton } from './DiscardButton';
import { ImportHeader } from './ImportHeader';
import { KeyColumnField } from './KeyColumnField';
import { useMapping } from './useMapping';

type MappingStepProps = { job: ImportJob; onPickFile(): void };

export function MappingStep({ job, onPickFile }: MappingStepProps): ReactElement {
  const { t } = useTranslation('import');
  const translateError = useTranslateError();
  const { columnMap, isSaving, error, changeColumnMap, openPreview } = useMapping(job);
  const footer = (
    <>
      <InlineError message={error ? translateError(error) : null} />
      <Button
        label={t('mapping.openPreview')}
        isLoading={isSaving}
        isDisabled={columnMap.parcelNo.length === 0}
        onPress={openPreview}
      />
    </>
  );

  return (
    <Screen
      header={<ImportHeader job={job} step="mapping" trailing={<DiscardButton job={job} />} />}
      footer={footer}
    >
      <FormIntro
        heading={t('mapping.title')}
        description={t(job.state === 'needsMapping' ? 'mapping.keyNotFound' : 'mapping.suggested')}
      />
      <Card isFlush>
        <KeyColumnField
          columns={job.columns}
          indexes={columnMap.parcelNo}
          onChange={(parcelNo) => changeColumnMap({ parcelNo })}
        />
        {ATTRIBUTE_FIELDS.map((field) => (
          <Fragment key={field}>
            <Divider isInset />
            <AttributeColumnField
              field={field}
              columns={job.columns}
              index={columnMap[field] ?? null}
              onChange={(index) => changeColumnMap({ [field]: index })}
            />
          </Fragment>
        ))}
      </Card>
      <Button label={t('file.pickOther')} variant="ghost" size="compact" onPress={onPickFile} />
    </Screen>
  );
}
