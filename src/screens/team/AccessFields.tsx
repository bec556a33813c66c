import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useProjects } from '../../stores/useProjects';
import { createStyles, useStyles } from '../../theme';
import type { Access, WorkTeam } from '../../types/team';
import { ROLES } from './access';
import { CheckboxGroup } from './CheckboxGroup';

type AccessFieldsProps = { value: Access; onChange(value: Access): void; workTeams: WorkTeam[] };

export function AccessFields({ value, onChange, workTeams }: AccessFieldsProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const styles = useStyles(makeStyles);
  const { projects, loadState } = useProjects();
  const isCollaborator = value.role === 'collaborator';

  return (
    <>
      <View role="radiogroup">
        <Text variant="label">{t('access.role')}</Text>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`common:roles.${role}`)}
            description={t(`access.roleDescriptions.${role}`)}
            isSelected={role === value.role}
            onPress={() => onChange({ ...value, role })}
          />
        ))}
      </View>
      {!isCollaborator && workTeams.length > 0 && (
        <View style={styles.field}>
          <Text variant="label">{t('access.workTeam')}</Text>
          <View style={styles.chips}>
            {[{ id: null, name: t('access.noWorkTeam') }, ...workTeams].map(({ id, name }) => (
              <Chip
                key={String(id)}
                isOnSurface
                label={name}
                isSelected={id === value.workTeamId}
                onPress={() => onChange({ ...value, workTeamId: id })}
              />
            ))}
          </View>
        </View>
      )}
      {isCollaborator && projects.length > 0 && (
        <CheckboxGroup
          label={t('access.projects')}
          options={projects.map(({ id, name, season }) => ({
            id,
            label: name,
            description: season,
          }))}
          selectedIds={value.projectIds}
          onChange={(projectIds) => onChange({ ...value, projectIds })}
        />
      )}
      {isCollaborator && projects.length === 0 && loadState === 'ready' && (
        <Notice message={t('access.noProjects')} />
      )}
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
