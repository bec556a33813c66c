import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useTranslateError } from '../../i18n/translateError';
import { deactivateMember, fetchOpenParcelCount } from '../../services/api/team';
import { useAppContext } from '../../stores/useAppContext';
import type { Reassignment, TeamMember, TeamOverview } from '../../types/team';
import { ReassignmentField } from './ReassignmentField';
import { useTeamChange } from './useTeamChange';

type DeactivationSheetProps = {
  member: TeamMember;
  overview: TeamOverview;
  onDone(): void;
  onClose(): void;
};

export function DeactivationSheet({
  member,
  overview,
  onDone,
  onClose,
}: DeactivationSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { api } = useAppContext();
  const translateError = useTranslateError();
  const change = useTeamChange(onDone);
  const [reassignment, setReassignment] = useState<Reassignment | null>({
    assignedTeam: member.workTeamId,
  });
  const {
    data: count,
    error,
    refetch,
  } = useQuery({
    queryKey: ['openParcels', member.uid],
    queryFn: () => fetchOpenParcelCount(api, member.uid),
    // A cached count could be wrong by the time the sheet opens again.
    gcTime: 0,
  });
  const name = member.displayName;

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('deactivation.title', { name })}
      message={t('deactivation.message')}
      confirmLabel={t('deactivation.confirm')}
      isConfirmDisabled={count === undefined}
      isLoading={change.pendingName !== null}
      error={change.errorMessage}
      onClose={onClose}
      onConfirm={() =>
        change.apply(
          'deactivate',
          () => deactivateMember(api, member.uid, reassignment),
          t('deactivation.done', { name }),
        )
      }
    >
      {count === undefined && !error && <Skeleton height={44} />}
      {count === undefined && error && (
        <Notice
          tone="danger"
          message={translateError(error)}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {count === 0 && <Notice message={t('deactivation.noOpenParcels')} />}
      {count !== undefined && count > 0 && (
        <>
          <Notice tone="warning" message={t('deactivation.openParcels', { count })} />
          <ReassignmentField
            holderUid={member.uid}
            overview={overview}
            value={reassignment}
            onChange={setReassignment}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
