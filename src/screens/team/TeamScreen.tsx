import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useMember } from '../../stores/useSession';
import { InvitationList } from './InvitationList';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { TeamFigures } from './TeamFigures';
import { useTeamOverview } from './useTeamOverview';
import { WorkTeamList } from './WorkTeamList';
import { WorkTeamSheet } from './WorkTeamSheet';

const SECTIONS = ['members', 'workTeams', 'invitations'] as const;

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { teamName } = useMember();
  const query = useTeamOverview();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('members');
  const [isAdding, setIsAdding] = useState(false);
  const isWorkTeamSection = section === 'workTeams';

  return (
    <Screen
      layout="scrollWithHeader"
      header={
        <Header
          title={t('title')}
          subtitle={teamName ?? undefined}
          overlap={<TeamFigures overview={query.data} />}
          onBack={navigation.goBack}
        />
      }
      footer={
        query.data && (
          <Button
            label={t(isWorkTeamSection ? 'workTeams.create' : 'invitations.create')}
            icon={isWorkTeamSection ? 'add' : 'person-add-outline'}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(overview) => (
          <>
            {query.isError && (
              <Notice
                tone="warning"
                icon="cloud-offline"
                message={t('common:states.refreshFailed')}
                action={{ label: t('common:actions.retry'), onPress: query.refetch }}
              />
            )}
            <ChipRow
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'members' && <MemberList overview={overview} />}
            {section === 'workTeams' && <WorkTeamList overview={overview} />}
            {section === 'invitations' && <InvitationList overview={overview} />}
            {isAdding && isWorkTeamSection && (
              <WorkTeamSheet overview={overview} onClose={() => setIsAdding(false)} />
            )}
            {isAdding && !isWorkTeamSection && (
              <InviteSheet
                workTeams={overview.workTeams}
                onClose={() => setIsAdding(false)}
                onSent={() => {
                  setIsAdding(false);
                  setSection('invitations');
                }}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
