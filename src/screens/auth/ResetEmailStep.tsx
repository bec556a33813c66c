import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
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
import { requestPasswordReset } from '../../services/api/auth';
import { useAppContext } from '../../stores/useAppContext';
import { createEmailSchema } from './formSchemas';
import { EMAIL_INPUT_PROPS } from './inputProps';

type ResetEmailStepProps = { initialEmail: string; onSent(email: string): void; onBack(): void };

export function ResetEmailStep({
  initialEmail,
  onSent,
  onBack,
}: ResetEmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useAppContext();
  const translateError = useTranslateError();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(api, email),
    onSuccess: (_, email) => onSent(email),
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));

  return (
    <Screen
      header={<Header title={t('reset.title')} onBack={onBack} />}
      footer={
        <>
          <InlineError message={request.error && translateError(request.error)} />
          <Button label={t('reset.sendCode')} isLoading={request.isPending} onPress={submit} />
        </>
      }
    >
      <FormIntro heading={t('reset.requestHeading')} description={t('reset.requestDescription')} />
      <Card>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('fields.email')}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
      </Card>
    </Screen>
  );
}
