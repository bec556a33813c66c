import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../stores/useAppContext';
import { useMember } from '../../stores/useSession';
import { DeactivatedState } from './DeactivatedState';
import { JoinTeamCard } from './JoinTeamCard';

/** The only screen of a member without access to a team: not yet in one, or deactivated. */
export function NoTeamScreen({ navigation }: RootScreenProps<'NoTeam'>): ReactElement {
  const { t } = useTranslation('auth');
  const { session } = useAppContext();
  const { active, displayName, email } = useMember();

  return (
    <Screen
      header={
        <Header
          title={displayName}
          subtitle={email}
          leading={<Avatar name={displayName} isHighlighted />}
        />
      }
    >
      {active ? <JoinTeamCard email={email} /> : <DeactivatedState />}
      <ListGroup>
        {active && (
          <ListRow
            icon="add-circle-outline"
            title={t('createTeam.title')}
            subtitle={t('noTeam.createDescription')}
            onPress={() => navigation.navigate('CreateTeam')}
          />
        )}
        <ListRow
          icon="person-outline"
          title={t('account.title')}
          subtitle={t(active ? 'account.descriptionWithoutTeam' : 'account.description')}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut')}
          trailing={null}
          onPress={session.signOut}
        />
      </ListGroup>
    </Screen>
  );
}
