import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { useDirectory } from '../../stores/useDirectory';
import type { ProjectFormValues } from './projectFormValues';

type WorkTeamFieldProps = { control: Control<ProjectFormValues> };

export function WorkTeamField({ control }: WorkTeamFieldProps): ReactElement {
  const { t } = useTranslation('projects');
  const { value, onChange } = useController({ control, name: 'workTeamId' }).field;
  const { getWorkTeamName, workTeams } = useDirectory();
  const [isOpen, setIsOpen] = useState(false);
  const hint = t(workTeams.length > 0 ? 'setup.workTeamHint' : 'setup.noWorkTeamsHint');
  const options = [
    { value: null, label: t('setup.noWorkTeam') },
    ...workTeams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <SelectField
        label={t('setup.workTeam')}
        valueLabel={getWorkTeamName(value) ?? t('setup.noWorkTeam')}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('setup.workTeam')}
        subtitle={hint}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
