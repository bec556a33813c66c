import { useTranslation } from 'react-i18next';

import type { Access, WorkTeam } from '../../types/team';

/** Returns a function that names a collaborator's project count, or another role's work team. */
export function useDescribeScope(workTeams: WorkTeam[]): (access: Access) => string | undefined {
  const { t } = useTranslation('team');
  return ({ role, workTeamId, projectIds }) =>
    role === 'collaborator'
      ? t('access.projectCount', { count: projectIds.length })
      : workTeams.find(({ id }) => id === workTeamId)?.name;
}
