import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { resendInvitation, revokeInvitation } from '../../services/api/team';
import type { Invitation } from '../../types/team';
import { getInvitationState, INVITATION_TONES } from './invitationState';
import { useTeamChange } from './useTeamChange';

type InvitationSheetProps = { invitation: Invitation; subtitle: string; onClose(): void };

export function InvitationSheet({
  invitation,
  subtitle,
  onClose,
}: InvitationSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const change = useTeamChange(onClose);
  const state = getInvitationState(invitation);
  const { id, email } = invitation;

  const footer = (
    <>
      <InlineError message={change.errorMessage} />
      <Button
        label={t('invitations.resend')}
        icon="mail-outline"
        isLoading={change.pendingName === 'resend'}
        onPress={() =>
          change.apply(
            'resend',
            (api) => resendInvitation(api, id),
            t('invitations.sent', { email }),
          )
        }
      />
      <Button
        label={t('invitations.revoke')}
        variant="ghostDanger"
        size="compact"
        isLoading={change.pendingName === 'revoke'}
        onPress={() =>
          change.apply('revoke', (api) => revokeInvitation(api, id), t('invitations.revoked'))
        }
      />
    </>
  );

  return (
    <Sheet isVisible title={email} subtitle={subtitle} footer={footer} onClose={onClose}>
      <Notice tone={INVITATION_TONES[state]} message={t(`invitations.explanations.${state}`)} />
      {invitation.isUsable && <Text variant="secondary">{t('invitations.resendHint')}</Text>}
    </Sheet>
  );
}
