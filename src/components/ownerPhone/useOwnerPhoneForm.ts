import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { formatPhoneInput, isMobileNumber } from '../../domain/phoneInput';
import { listMessages, replaceOwnerPhone } from '../../services/api/messages';
import { useAppContext } from '../../stores/useAppContext';
import { getOutboxKey } from '../../stores/useOutboxRefresh';
import { useSyncEngine } from '../../stores/useSyncEngine';
import type { OutgoingMessage, OwnerPhoneResponse, ParcelOwner } from '../../types/message';

export type OwnerPhoneTarget = {
  projectId: string;
  parcel: ParcelOwner & { id: string };
  /** The message to offer for resending. By default it is the parcel's latest failed one. */
  message?: OutgoingMessage;
};

type OwnerPhoneFormModel = {
  phone: string;
  changePhone(text: string): void;
  isPhoneRefused: boolean;
  failedMessage: OutgoingMessage | undefined;
  shouldResend: boolean;
  setShouldResend(value: boolean): void;
  isSaving: boolean;
  error: Error | null;
  savePhone(): void;
};

function useFailedMessage({
  projectId,
  parcel,
  message,
}: OwnerPhoneTarget): OutgoingMessage | undefined {
  const { api } = useAppContext();
  const { data } = useQuery({
    queryKey: [...getOutboxKey(projectId), 'failed', parcel.id],
    queryFn: () => listMessages(api, { projectId, parcelId: parcel.id, state: 'failed' }),
    enabled: !message,
    gcTime: 0,
  });
  return message ?? data?.messages.find(({ isOutdated }) => !isOutdated);
}

export function useOwnerPhoneForm(
  target: OwnerPhoneTarget,
  onSaved: (response: OwnerPhoneResponse) => void,
): OwnerPhoneFormModel {
  const { api, queryClient } = useAppContext();
  const { pullParcels } = useSyncEngine();
  const { projectId, parcel } = target;
  const [phone, setPhone] = useState('');
  const [isPhoneRefused, setIsPhoneRefused] = useState(false);
  const [resendChoice, setShouldResend] = useState<boolean>();
  const failedMessage = useFailedMessage(target);
  // After an unknown outcome the owner may have the message, so resending it is opt-in.
  const shouldResend =
    !!failedMessage && (resendChoice ?? failedMessage.error !== 'delivery unknown');

  const mutation = useMutation({
    mutationFn: () =>
      replaceOwnerPhone(api, parcel.id, {
        phone,
        ownerName: parcel.ownerName,
        resend: shouldResend
          ? { messageId: failedMessage.id, attempts: failedMessage.attempts }
          : null,
      }),
    onSuccess: (response) => onSaved(response),
    onSettled() {
      void pullParcels(projectId);
      void queryClient.invalidateQueries({ queryKey: getOutboxKey(projectId) });
    },
  });

  return {
    phone,
    changePhone(text) {
      setPhone(formatPhoneInput(text));
      setIsPhoneRefused(false);
    },
    isPhoneRefused,
    failedMessage,
    shouldResend,
    setShouldResend,
    isSaving: mutation.isPending,
    error: mutation.error,
    savePhone() {
      if (!isMobileNumber(phone)) setIsPhoneRefused(true);
      else if (!mutation.isPending) mutation.mutate();
    },
  };
}
