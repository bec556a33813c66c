import { useMutation } from '@tanstack/react-query';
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
import { useTranslateError } from '../../i18n/translateError';
import { confirmPasswordReset, requestPasswordReset } from '../../services/api/auth';
import { useAppContext } from '../../stores/useAppContext';
import { useToast } from '../../stores/useToast';
import { addPasswordPolicy, createCodeSchema } from './formSchemas';
import { CODE_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';
import { NewPasswordField } from './NewPasswordField';
import { useSessionForm } from './useSessionForm';

type ResetCodeStepProps = { email: string; onBack(): void };

export function ResetCodeStep({ email, onBack }: ResetCodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useAppContext();
  const showToast = useToast();
  const translateError = useTranslateError();
  const fields = z.object({ email: z.string(), code: createCodeSchema(t), password: z.string() });
  const form = useSessionForm({
    schema: addPasswordPolicy(fields, t),
    defaultValues: { email, code: '', password: '' },
    requestSession: confirmPasswordReset,
    onSuccess: () => showToast({ message: t('reset.done') }),
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset(api, email),
    onSuccess: () => showToast({ message: t('reset.resent') }),
  });

  return (
    <Screen
      header={<Header title={t('reset.title')} onBack={onBack} />}
      footer={
        <>
          <InlineError message={form.errorMessage} />
          <Button label={t('reset.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormIntro
        heading={t('reset.confirmHeading')}
        description={t('reset.confirmDescription', { email })}
      />
      <Card>
        <FormTextField
          {...CODE_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="code"
          label={t('reset.code')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('fields.newPassword')}
          email={email}
          onSubmit={form.submit}
        />
      </Card>
      <InlineError message={resend.error && translateError(resend.error)} />
      <Button
        label={t('reset.resend')}
        variant="ghost"
        size="compact"
        icon="mail-outline"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
