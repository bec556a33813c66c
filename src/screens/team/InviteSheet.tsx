import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { createInvitation } from '../../services/api/team';
import type { Access, WorkTeam } from '../../types/team';
import { createEmailSchema } from '../auth/formSchemas';
import { EMAIL_INPUT_PROPS } from '../auth/inputProps';
import { normalizeAccess } from './access';
import { AccessFields } from './AccessFields';
import { FormSheet } from './FormSheet';
import { useTeamChange } from './useTeamChange';

type InviteSheetProps = { workTeams: WorkTeam[]; onSent(): void; onClose(): void };

const DEFAULT_ACCESS: Access = { role: 'operator', workTeamId: null, projectIds: [] };

export function InviteSheet({ workTeams, onSent, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const { t: translateAuth } = useTranslation('auth');
  const [access, setAccess] = useState(DEFAULT_ACCESS);
  const change = useTeamChange(onSent);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(translateAuth) })),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) =>
    change.apply(
      'invite',
      (api) => createInvitation(api, { email, ...normalizeAccess(access) }),
      t('invitations.sent', { email }),
    ),
  );

  return (
    <FormSheet
      title={t('invitations.create')}
      isDirty={formState.isDirty}
      errorMessage={change.errorMessage}
      actions={
        <Button
          label={t('invitations.send')}
          isLoading={change.pendingName !== null}
          onPress={submit}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={control}
        name="email"
        label={translateAuth('fields.email')}
        hint={t('invitations.emailHint')}
      />
      <AccessFields value={access} onChange={setAccess} workTeams={workTeams} />
    </FormSheet>
  );
}
