import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useMember } from '../../stores/useSession';
import { ProjectListContent } from './ProjectListContent';
import { ProjectListHeader } from './ProjectListHeader';
import { useProjectList } from './useProjectList';

export function ProjectListScreen({ navigation }: RootScreenProps<'ProjectList'>): ReactElement {
  const { t } = useTranslation('projects');
  const isAdmin = useMember().role === 'admin';
  const list = useProjectList();

  return (
    <Screen
      layout="scrollWithHeader"
      header={<ProjectListHeader figures={list.figures} />}
      refresh={list}
      footer={
        isAdmin &&
        list.loadState !== 'failed' && (
          <Button
            label={t('list.newProject')}
            icon="add"
            onPress={() => navigation.navigate('ProjectSetup')}
          />
        )
      }
    >
      <ProjectListContent
        list={list}
        isAdmin={isAdmin}
        onOpenProject={(projectId) => navigation.navigate('Project', { projectId })}
      />
    </Screen>
  );
}
