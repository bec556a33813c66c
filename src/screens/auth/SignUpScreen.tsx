import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
import { signUp } from '../../services/api/auth';
import { addPasswordPolicy, createEmailSchema, createNameSchema } from './formSchemas';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';
import { NewPasswordField } from './NewPasswordField';
import { useSessionForm } from './useSessionForm';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const fields = z.object({
    displayName: createNameSchema(t),
    email: createEmailSchema(t),
    password: z.string(),
  });
  const form = useSessionForm({
    schema: addPasswordPolicy(fields, t),
    defaultValues: { displayName: '', email: '', password: '' },
    requestSession: signUp,
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <Screen
      header={<Header title={t('signUp.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <InlineError message={form.errorMessage} />
          <Button label={t('signUp.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormIntro heading={t('signUp.heading')} description={t('signUp.description')} />
      <Card>
        <FormTextField
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="displayName"
          label={t('fields.displayName')}
          hint={t('fields.displayNameHint')}
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="email"
          label={t('fields.email')}
          textContentType="username"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          email={email}
          onSubmit={form.submit}
        />
      </Card>
    </Screen>
  );
}
