import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '../../components/FormTextField';
import { deleteAccount } from '../../services/api/auth';
import { useAppContext } from '../../stores/useAppContext';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { useToast } from '../../stores/useToast';
import { DepartureSheet } from './DepartureSheet';
import { createPasswordSchema } from './formSchemas';
import { PASSWORD_INPUT_PROPS } from './inputProps';

type DeleteAccountSheetProps = { onClose(): void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useAppContext();
  const { queue } = useSyncEngine().data;
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: createPasswordSchema(t) })),
    defaultValues: { password: '' },
  });
  const request = useMutation({
    mutationFn: (password: string) => deleteAccount(api, password),
    async onSuccess() {
      showToast({ message: t('account.deleted') });
      await Promise.all([queue.clear(), session.signOut()]);
    },
  });

  return (
    <DepartureSheet
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      confirmLabel={t('account.deleteConfirm')}
      request={request}
      onConfirm={handleSubmit(({ password }) => request.mutate(password))}
      onClose={onClose}
    >
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('fields.password')}
      />
    </DepartureSheet>
  );
}
