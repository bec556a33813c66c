import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useTranslateError } from '../../i18n/translateError';
import { isConnectionError } from '../../services/api/apiError';
import { resendMessage } from '../../services/api/messages';
import { useAppContext } from '../../stores/useAppContext';
import { getOutboxKey } from '../../stores/useOutboxRefresh';
import { useToast } from '../../stores/useToast';
import { createStyles, useStyles } from '../../theme';
import type { OutgoingMessage } from '../../types/message';
import type { ParcelStatus } from '../../types/parcel';
import { getFailureAdvice } from './failureAdvice';

export type AdminActions = {
  correctPhone(message: OutgoingMessage): void;
  openTemplates(status: ParcelStatus): void;
};

type FailureActionsProps = {
  projectId: string;
  message: OutgoingMessage;
  adminActions?: AdminActions;
};

export function FailureActions({
  projectId,
  message,
  adminActions,
}: FailureActionsProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const translateError = useTranslateError();
  const showToast = useToast();
  const { api, queryClient } = useAppContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const { adviceKey, canResend, repair } = getFailureAdvice(message, adminActions !== undefined);
  const recipient = `${message.parcel.ownerName} ${message.parcel.ownerPhoneMasked}`.trim();

  const resend = useMutation({
    mutationFn: () => resendMessage(api, message),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => showToast({ message: t('outbox.resent'), tone: 'success' }),
    // Returning the promise keeps the button busy until the list shows the new state.
    onSettled: (_, error) =>
      isConnectionError(error) ||
      queryClient.invalidateQueries({ queryKey: getOutboxKey(projectId) }),
  });
  const buttonProps = { variant: 'secondary', size: 'compact', style: styles.button } as const;

  return (
    <>
      <Text variant="secondary">{t(`outbox.advice.${adviceKey}`, { recipient })}</Text>
      <InlineError message={resend.error && translateError(resend.error)} />
      <View style={styles.buttons}>
        {adminActions && repair === 'phone' && (
          <Button
            {...buttonProps}
            label={t(canResend ? 'outbox.correct' : 'outbox.correctAndResend')}
            onPress={() => adminActions.correctPhone(message)}
          />
        )}
        {adminActions && repair === 'template' && (
          <Button
            {...buttonProps}
            label={t('outbox.editTemplate')}
            onPress={() => adminActions.openTemplates(message.status)}
          />
        )}
        {canResend && (
          <Button
            {...buttonProps}
            label={t('outbox.resend')}
            isLoading={resend.isPending}
            onPress={() =>
              message.error === 'delivery unknown' ? setIsConfirming(true) : resend.mutate()
            }
          />
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('outbox.confirmResendTitle')}
        message={t('outbox.confirmResendMessage')}
        confirmLabel={t('outbox.resend')}
        onConfirm={() => resend.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, marginTop: spacing.xs },
}));
