import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { createWorkTeam, deleteWorkTeam, updateWorkTeam } from '../../services/api/team';
import type { TeamMember, TeamOverview, WorkTeam } from '../../types/team';
import { createNameSchema } from '../auth/formSchemas';
import { canHoldParcels } from './access';
import { CheckboxGroup } from './CheckboxGroup';
import { FormSheet } from './FormSheet';
import { useTeamChange } from './useTeamChange';

/** Without `workTeam` the sheet creates one. */
type WorkTeamSheetProps = { workTeam?: WorkTeam; overview: TeamOverview; onClose(): void };

export function WorkTeamSheet({ workTeam, overview, onClose }: WorkTeamSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { t: translateAuth } = useTranslation('auth');
  const [isDeleting, setIsDeleting] = useState(false);
  const saving = useTeamChange(onClose);
  const deletion = useTeamChange(onClose);
  const currentIds = overview.members
    .filter(({ workTeamId }) => workTeamId === workTeam?.id)
    .map(({ uid }) => uid);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ name: createNameSchema(translateAuth), memberIds: z.array(z.string()) }),
    ),
    defaultValues: { name: workTeam?.name ?? '', memberIds: currentIds },
  });
  const { field: memberIds } = useController({ control, name: 'memberIds' });
  const submit = handleSubmit((values) =>
    saving.apply(
      'save',
      (api) => (workTeam ? updateWorkTeam(api, workTeam.id, values) : createWorkTeam(api, values)),
      t('saved'),
    ),
  );

  function describeMember({ role, active, workTeamId }: TeamMember): string {
    const other = overview.workTeams.find(({ id }) => id === workTeamId && id !== workTeam?.id);
    const roleName = active ? t(`common:roles.${role}`) : t('members.deactivated');
    return other
      ? `${roleName} · ${t('workTeams.currentWorkTeam', { name: other.name })}`
      : roleName;
  }

  const actions = (
    <>
      <Button
        label={t('common:actions.save')}
        isLoading={saving.pendingName !== null}
        onPress={submit}
      />
      {workTeam && (
        <Button
          label={t('workTeams.delete')}
          variant="ghostDanger"
          size="compact"
          onPress={() => setIsDeleting(true)}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={t(workTeam ? 'workTeams.edit' : 'workTeams.create')}
      isDirty={formState.isDirty}
      errorMessage={saving.errorMessage}
      actions={actions}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('workTeams.name')}
        placeholder={t('workTeams.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <CheckboxGroup
        label={t('workTeams.members')}
        options={overview.members
          .filter((member) => canHoldParcels(member) || currentIds.includes(member.uid))
          .map((member) => ({
            id: member.uid,
            label: member.displayName,
            description: describeMember(member),
          }))}
        selectedIds={memberIds.value}
        onChange={memberIds.onChange}
      />
      {workTeam && (
        <ConfirmSheet
          isVisible={isDeleting}
          isDestructive
          title={t('workTeams.deleteTitle', { name: workTeam.name })}
          message={t('workTeams.deleteMessage', { count: currentIds.length })}
          confirmLabel={t('common:actions.delete')}
          isLoading={deletion.pendingName !== null}
          error={deletion.errorMessage}
          onClose={() => setIsDeleting(false)}
          onConfirm={() =>
            deletion.apply(
              'delete',
              (api) => deleteWorkTeam(api, workTeam.id),
              t('workTeams.deleted'),
            )
          }
        />
      )}
    </FormSheet>
  );
}
