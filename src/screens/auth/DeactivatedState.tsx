import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useTranslateError } from '../../i18n/translateError';
import { fetchCurrentMember } from '../../services/api/session';
import { useAppContext } from '../../stores/useAppContext';
import { useMember } from '../../stores/useSession';
import { useToast } from '../../stores/useToast';

export function DeactivatedState(): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useAppContext();
  const { teamName } = useMember();
  const showToast = useToast();
  const translateError = useTranslateError();
  const profileCheck = useMutation({
    mutationFn: () => fetchCurrentMember(api),
    async onSuccess(member) {
      if (!member.active) showToast({ message: t('deactivated.unchanged'), tone: 'neutral' });
      await session.updateMember(member);
    },
    onError: (error) => showToast({ message: translateError(error), tone: 'danger' }),
  });

  return (
    <EmptyState
      illustration="team"
      badge="error"
      title={t('deactivated.title')}
      message={t('deactivated.message', { teamName })}
      action={{
        label: t('deactivated.checkAgain'),
        icon: 'refresh',
        isLoading: profileCheck.isPending,
        onPress: profileCheck.mutate,
      }}
    />
  );
}
