import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import type { Reassignment, TeamOverview } from '../../types/team';
import { canHoldParcels } from './access';

type ReassignmentFieldProps = {
  holderUid: string;
  overview: TeamOverview;
  /** Null leaves the parcels with their holder. */
  value: Reassignment | null;
  onChange(value: Reassignment | null): void;
};

type Choice = { reassignment: Reassignment | null; label: string; description?: string };

function getChoiceKey(reassignment: Reassignment | null): string {
  if (reassignment === null) return 'keep';
  return `${reassignment.assignee ?? ''}:${reassignment.assignedTeam ?? ''}`;
}

export function ReassignmentField({
  holderUid,
  overview,
  value,
  onChange,
}: ReassignmentFieldProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const choices: Choice[] = [
    { reassignment: {}, label: t('deactivation.unassign') },
    {
      reassignment: null,
      label: t('deactivation.keep'),
      description: t('deactivation.keepDescription'),
    },
    ...overview.workTeams.map(({ id, name }) => ({
      reassignment: { assignedTeam: id },
      label: name,
      description: t('deactivation.workTeam'),
    })),
    ...overview.members
      .filter((member) => canHoldParcels(member) && member.uid !== holderUid)
      .map(({ uid, displayName, role }) => ({
        reassignment: { assignee: uid },
        label: displayName,
        description: t(`common:roles.${role}`),
      })),
  ];
  const findChoice = (key: string): Choice | undefined =>
    choices.find(({ reassignment }) => getChoiceKey(reassignment) === key);

  return (
    <>
      <SelectField
        label={t('deactivation.target')}
        valueLabel={findChoice(getChoiceKey(value))?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('deactivation.target')}
        options={choices.map(({ reassignment, ...row }) => ({
          ...row,
          value: getChoiceKey(reassignment),
        }))}
        value={getChoiceKey(value)}
        onSelect={(key) => onChange(findChoice(key)?.reassignment ?? null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
