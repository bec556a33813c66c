import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/joinDetails';
import { useTranslateError } from '../../i18n/translateError';
import { useIsConnected } from '../../stores/useIsConnected';
import { useToast } from '../../stores/useToast';
import { Button } from '../Button';
import { InlineError } from '../InlineError';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';
import { type OwnerPhoneTarget, useOwnerPhoneForm } from './useOwnerPhoneForm';

export type OwnerPhoneFormProps = OwnerPhoneTarget & { onClose(): void };

const MAX_PHONE_INPUT_LENGTH = 20;

export function OwnerPhoneForm({ onClose, ...target }: OwnerPhoneFormProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const translateError = useTranslateError();
  const showToast = useToast();
  const isConnected = useIsConnected();
  // The number is for the owner shown on opening; the server refuses it if a re-upload intervenes.
  const [parcel] = useState(target.parcel);
  const form = useOwnerPhoneForm({ ...target, parcel }, ({ isResent }) => {
    showToast({ message: t(isResent ? 'phone.savedAndResent' : 'phone.saved'), tone: 'success' });
    onClose();
  });

  const footer = (
    <>
      <InlineError message={form.error && translateError(form.error)} />
      <Button
        label={t(form.shouldResend ? 'phone.saveAndResend' : 'common:actions.save')}
        isLoading={form.isSaving}
        onPress={form.savePhone}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('phone.title')}
      subtitle={joinDetails([parcel.ownerName, parcel.displayLabel])}
      onClose={onClose}
      footer={footer}
    >
      {!isConnected && <Notice tone="warning" icon="cloud-offline" message={t('phone.offline')} />}
      <TextField
        autoFocus
        // Autofill would offer the admin's own number.
        autoComplete="off"
        inputMode="tel"
        label={t('phone.label')}
        placeholder="010-0000-0000"
        maxLength={MAX_PHONE_INPUT_LENGTH}
        hint={
          parcel.ownerPhoneMasked
            ? t('phone.current', { phone: parcel.ownerPhoneMasked })
            : t('phone.missing')
        }
        error={form.isPhoneRefused ? t('errors.invalidPhone') : undefined}
        value={form.phone}
        onChangeText={form.changePhone}
        onSubmitEditing={form.savePhone}
      />
      {form.failedMessage && (
        <SwitchRow
          label={t('phone.resend')}
          description={t('phone.resendDescription', {
            status: t(`common:status.${form.failedMessage.status}`),
          })}
          value={form.shouldResend}
          onChange={form.setShouldResend}
        />
      )}
    </Sheet>
  );
}
