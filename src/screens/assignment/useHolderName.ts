import { useTranslation } from 'react-i18next';

import { UNASSIGNED } from '../../domain/assignment';
import { useDirectory } from '../../stores/useDirectory';

export function useHolderName(): (holderId: string) => string {
  const { t } = useTranslation('assignment');
  const { getMemberName, getWorkTeamName } = useDirectory();
  return (holderId) => {
    if (holderId === UNASSIGNED) return t('unassigned');
    return getMemberName(holderId) ?? getWorkTeamName(holderId) ?? t('formerMember');
  };
}
