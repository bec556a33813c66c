import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { reactivateMember, updateMember } from '../../services/api/team';
import { useMember } from '../../stores/useSession';
import type { Access, TeamMember, TeamOverview } from '../../types/team';
import { isSameAccess, normalizeAccess } from './access';
import { AccessFields } from './AccessFields';
import { DeactivationSheet } from './DeactivationSheet';
import { FormSheet } from './FormSheet';
import { useTeamChange } from './useTeamChange';

type MemberSheetProps = { member: TeamMember; overview: TeamOverview; onClose(): void };

export function MemberSheet({ member, overview, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const isSelf = useMember().uid === member.uid;
  const [draft, setDraft] = useState<Access | null>(null);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const change = useTeamChange(onClose);
  const access = draft ?? member;
  const isDirty = !isSameAccess(access, member);

  function saveAccess(): void {
    change.apply(
      'save',
      (api) => updateMember(api, member.uid, normalizeAccess(access)),
      t('saved'),
    );
  }

  function restoreAccess(): void {
    const message = t('members.reactivated', { name: member.displayName });
    change.apply('reactivate', (api) => reactivateMember(api, member.uid), message);
  }

  const actions = (
    <>
      {isSelf && access.role !== 'admin' && (
        <Notice tone="warning" message={t('members.selfDemotionNotice')} />
      )}
      <Button
        label={t('common:actions.save')}
        isDisabled={!isDirty}
        isLoading={change.pendingName === 'save'}
        onPress={saveAccess}
      />
      {!member.active && (
        <Button
          label={t('members.reactivate')}
          variant="secondary"
          size="compact"
          isDisabled={isDirty}
          isLoading={change.pendingName === 'reactivate'}
          onPress={restoreAccess}
        />
      )}
      {member.active && !isSelf && (
        <Button
          label={t('deactivation.action')}
          variant="ghostDanger"
          size="compact"
          onPress={() => setIsDeactivating(true)}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={member.displayName}
      subtitle={member.email}
      isDirty={isDirty}
      errorMessage={change.errorMessage}
      actions={actions}
      onClose={onClose}
    >
      {!member.active && <Notice tone="warning" message={t('members.deactivatedNotice')} />}
      <AccessFields value={access} onChange={setDraft} workTeams={overview.workTeams} />
      {access.role === 'collaborator' && member.role !== 'collaborator' && (
        <Notice tone="warning" message={t('members.collaboratorNotice')} />
      )}
      {isDeactivating && (
        <DeactivationSheet
          member={member}
          overview={overview}
          onDone={onClose}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </FormSheet>
  );
}
