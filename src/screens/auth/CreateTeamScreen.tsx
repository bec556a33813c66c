import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { RootScreenProps } from '../../navigation/routes';
import { createTeam } from '../../services/api/auth';
import { createNameSchema } from './formSchemas';
import { useSessionForm } from './useSessionForm';

export function CreateTeamScreen({ navigation }: RootScreenProps<'CreateTeam'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSessionForm({
    schema: z.object({ name: createNameSchema(t) }),
    defaultValues: { name: '' },
    requestSession: createTeam,
  });

  return (
    <Screen
      header={<Header title={t('createTeam.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <InlineError message={form.errorMessage} />
          <Button
            label={t('createTeam.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormIntro heading={t('createTeam.heading')} description={t('createTeam.description')} />
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('createTeam.name')}
          hint={t('createTeam.nameHint')}
          placeholder={t('createTeam.namePlaceholder')}
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
