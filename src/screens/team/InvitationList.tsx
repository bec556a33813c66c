import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';
import type { Invitation, TeamOverview } from '../../types/team';
import { InvitationSheet } from './InvitationSheet';
import { getInvitationState, INVITATION_TONES } from './invitationState';
import { useDescribeScope } from './useDescribeScope';

type InvitationListProps = { overview: TeamOverview };

export function InvitationList({ overview }: InvitationListProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { formatDate } = useFormatters();
  const describeScope = useDescribeScope(overview.workTeams);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedInvitation = overview.invitations.find(({ id }) => id === selectedId);

  function describeInvitation(invitation: Invitation): string {
    const { role, isUsable, expiresAt } = invitation;
    const validity = isUsable && t('invitations.validUntil', { date: formatDate(expiresAt) });
    return joinDetails([t(`common:roles.${role}`), describeScope(invitation), validity]);
  }

  if (overview.invitations.length === 0) {
    return (
      <EmptyState
        illustration="message"
        title={t('invitations.emptyTitle')}
        message={t('invitations.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {overview.invitations.map((invitation) => {
          const state = getInvitationState(invitation);
          return (
            <ListRow
              key={invitation.id}
              title={invitation.email}
              subtitle={describeInvitation(invitation)}
              trailing={
                <Badge label={t(`invitations.states.${state}`)} tone={INVITATION_TONES[state]} />
              }
              onPress={() => setSelectedId(invitation.id)}
            />
          );
        })}
      </ListGroup>
      {selectedInvitation && (
        <InvitationSheet
          invitation={selectedInvitation}
          subtitle={describeInvitation(selectedInvitation)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
