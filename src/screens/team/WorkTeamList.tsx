import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { TeamOverview } from '../../types/team';
import { WorkTeamSheet } from './WorkTeamSheet';

type WorkTeamListProps = { overview: TeamOverview };

const MAX_LISTED_NAME_COUNT = 4;

export function WorkTeamList({ overview }: WorkTeamListProps): ReactElement {
  const { t } = useTranslation('team');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWorkTeam = overview.workTeams.find(({ id }) => id === selectedId);

  function describeMembers(id: string): string {
    const names = overview.members
      .filter(({ active, workTeamId }) => active && workTeamId === id)
      .map(({ displayName }) => displayName);
    if (names.length === 0) return t('workTeams.noMembers');
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
    return `${t('workTeams.memberCount', { count: names.length })} · ${listedNames}${ellipsis}`;
  }

  if (overview.workTeams.length === 0) {
    return (
      <EmptyState
        illustration="team"
        title={t('workTeams.emptyTitle')}
        message={t('workTeams.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {overview.workTeams.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="people-outline"
            title={name}
            subtitle={describeMembers(id)}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListGroup>
      {selectedWorkTeam && (
        <WorkTeamSheet
          workTeam={selectedWorkTeam}
          overview={overview}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
