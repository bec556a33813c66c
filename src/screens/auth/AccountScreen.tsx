import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useMember } from '../../stores/useSession';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LeaveTeamSheet } from './LeaveTeamSheet';
import { ProfileCard } from './ProfileCard';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('auth');
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<'leave' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      layout="scrollWithHeader"
      header={
        <Header
          title={t('account.title')}
          overlap={<ProfileCard member={member} />}
          onBack={navigation.goBack}
        />
      }
    >
      <ListGroup>
        {member.teamId !== null && (
          <ListRow
            icon="exit-outline"
            title={t('account.leave')}
            subtitle={t('account.leaveDescription')}
            onPress={() => setOpenSheet('leave')}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.delete')}
          subtitle={t('account.deleteDescription')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'leave' && <LeaveTeamSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
