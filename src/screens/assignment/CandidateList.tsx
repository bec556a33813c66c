import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { UNASSIGNED } from '../../domain/assignment';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';
import type { AssignmentCandidates, AssignmentRequest } from '../../types/assignment';

export type AssignmentTarget = {
  id: string;
  name: string;
  fields: Omit<AssignmentRequest, 'parcelIds'>;
};

type CandidateListProps = {
  candidates: AssignmentCandidates;
  canUnassign: boolean;
  selectedId: string | undefined;
  onSelect(target: AssignmentTarget): void;
};

const MAX_UNSEARCHED_COUNT = 10;

export function CandidateList({
  candidates,
  canUnassign,
  selectedId,
  onSelect,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation('assignment');
  const { formatPyeong } = useFormatters();
  const [query, setQuery] = useState('');
  const { members, workTeams } = candidates;

  const workTeamRows = workTeams.map((workTeam) => ({
    ...workTeam,
    workTeamName: undefined,
    fields: { assignedTeam: workTeam.id },
  }));
  const memberRows = members.map((member) => ({
    ...member,
    workTeamName: workTeams.find(({ id }) => id === member.workTeamId)?.name,
    fields: { assignee: member.id },
  }));
  const sections = [
    { title: t('assign.workTeams'), rows: workTeamRows },
    { title: t('assign.members'), rows: memberRows },
  ]
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase())),
    }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <>
      {members.length + workTeams.length > MAX_UNSEARCHED_COUNT && (
        <SearchField
          isOnSurface
          value={query}
          onChangeText={setQuery}
          placeholder={t('assign.searchPlaceholder')}
        />
      )}
      {canUnassign && query === '' && (
        <OptionRow
          label={t('assign.unassign')}
          description={t('assign.unassignDescription')}
          isSelected={selectedId === UNASSIGNED}
          onPress={() => onSelect({ id: UNASSIGNED, name: t('unassigned'), fields: {} })}
        />
      )}
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <Text role="heading" variant="label" color="textSecondary">
            {title}
          </Text>
          {rows.map(({ id, name, load, workTeamName, fields }) => (
            <OptionRow
              key={id}
              label={name}
              description={joinDetails([
                workTeamName,
                t('assign.load', { area: formatPyeong(load.areaM2) }),
              ])}
              leading={<Avatar name={name} />}
              isSelected={selectedId === id}
              onPress={() => onSelect({ id, name, fields })}
            />
          ))}
        </View>
      ))}
      {sections.length === 0 && <Text color="textSecondary">{t('assign.noResults')}</Text>}
    </>
  );
}
