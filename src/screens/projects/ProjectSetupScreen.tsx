import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { RootScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/useProjects';
import { DeleteProjectButton } from './DeleteProjectButton';
import { SprayDateFields } from './SprayDateFields';
import { useProjectForm } from './useProjectForm';
import { WorkTeamField } from './WorkTeamField';

export function ProjectSetupScreen({
  navigation,
  route,
}: RootScreenProps<'ProjectSetup'>): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  // Kept from the first render, so that a deletion elsewhere cannot turn an edit into a creation.
  const [project] = useState(useProject(route.params?.projectId));
  const { control, errorMessage, guard, isSubmitting, submit } = useProjectForm(project);

  function handleDeleted(): void {
    guard.allowLeaving();
    navigation.popTo('ProjectList');
  }

  return (
    <Screen
      header={
        <Header
          title={t(project ? 'setup.editTitle' : 'setup.createTitle')}
          subtitle={project?.name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={t(project ? 'common:actions.save' : 'setup.create')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('setup.name')}
          placeholder={t('setup.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="season"
          label={t('setup.season')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <SprayDateFields control={control} />
      </Card>
      <Card>
        <WorkTeamField control={control} />
      </Card>
      {project && <DeleteProjectButton project={project} onDeleted={handleDeleted} />}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
