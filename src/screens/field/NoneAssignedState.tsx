import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useParcelScope } from './useParcelScope';

type NoneAssignedStateProps = { isNarrowed: boolean };

export function NoneAssignedState({ isNarrowed }: NoneAssignedStateProps): ReactElement {
  const { t } = useTranslation('field');
  const [, setScope] = useParcelScope();
  const showAll = { label: t('states.showAllParcels'), onPress: () => setScope('all') };
  return (
    <EmptyState
      illustration="drone"
      title={t('states.noneAssignedTitle')}
      message={t(isNarrowed ? 'states.noneAssignedAdmin' : 'states.noneAssignedMessage')}
      action={isNarrowed ? showAll : undefined}
    />
  );
}
