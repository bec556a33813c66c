import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveTeam } from '../../services/api/auth';
import { useAppContext } from '../../stores/useAppContext';
import { useMember } from '../../stores/useSession';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { useToast } from '../../stores/useToast';
import { DepartureSheet } from './DepartureSheet';

type LeaveTeamSheetProps = { onClose(): void };

export function LeaveTeamSheet({ onClose }: LeaveTeamSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useAppContext();
  const { teamName } = useMember();
  const { queue } = useSyncEngine().data;
  const showToast = useToast();
  const request = useMutation({
    async mutationFn() {
      const sessionWithoutTeam = await leaveTeam(api);
      await Promise.all([queue.clear(), session.signIn(sessionWithoutTeam)]);
    },
    onSuccess: () => showToast({ message: t('account.left') }),
  });

  return (
    <DepartureSheet
      title={t('account.leaveTitle')}
      message={t('account.leaveMessage', { teamName })}
      confirmLabel={t('account.leaveConfirm')}
      request={request}
      onConfirm={request.mutate}
      onClose={onClose}
    />
  );
}
