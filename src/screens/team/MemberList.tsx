import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { joinDetails } from '../../i18n/joinDetails';
import { useMember } from '../../stores/useSession';
import type { TeamMember, TeamOverview } from '../../types/team';
import { ROLES } from './access';
import { MemberSheet } from './MemberSheet';
import { useDescribeScope } from './useDescribeScope';

type MemberListProps = { overview: TeamOverview };

const MIN_SEARCHABLE_MEMBER_COUNT = 9;

export function MemberList({ overview }: MemberListProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { uid: ownUid } = useMember();
  const describeScope = useDescribeScope(overview.workTeams);
  const [search, setSearch] = useState('');
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  const selectedMember = overview.members.find(({ uid }) => uid === selectedUid);
  const matches = overview.members.filter(({ displayName, email }) =>
    `${displayName} ${email}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const groups = [
    ...ROLES.map((role) => ({
      name: t(`common:roles.${role}`),
      members: matches.filter((member) => member.active && member.role === role),
    })),
    { name: t('members.deactivated'), members: matches.filter(({ active }) => !active) },
  ].filter(({ members }) => members.length > 0);

  function renderRow(member: TeamMember): ReactElement {
    const { uid, displayName, email } = member;
    return (
      <ListRow
        key={uid}
        leading={<Avatar name={displayName} isHighlighted={uid === ownUid} />}
        title={uid === ownUid ? `${displayName} (${t('members.self')})` : displayName}
        subtitle={joinDetails([describeScope(member), email])}
        onPress={() => setSelectedUid(uid)}
      />
    );
  }

  return (
    <>
      {(overview.members.length >= MIN_SEARCHABLE_MEMBER_COUNT || search !== '') && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('members.search')} />
      )}
      {groups.map(({ name, members }) => (
        <ListGroup key={name} title={t('members.groupTitle', { name, count: members.length })}>
          {members.map(renderRow)}
        </ListGroup>
      ))}
      {groups.length === 0 && (
        <EmptyState
          illustration="search"
          title={t('members.noResultsTitle')}
          message={t('members.noResultsMessage')}
          action={{ label: t('common:actions.clearSearch'), onPress: () => setSearch('') }}
        />
      )}
      {overview.members.length === 1 && <Notice tone="info" message={t('members.aloneHint')} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          overview={overview}
          onClose={() => setSelectedUid(null)}
        />
      )}
    </>
  );
}
