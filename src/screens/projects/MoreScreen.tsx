import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProjectHeader } from '../../components/project/ProjectHeader';
import { SyncBanner } from '../../components/project/SyncBanner';
import { Screen } from '../../components/Screen';
import type { ProjectTabScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/useProjects';
import { useMember } from '../../stores/useSession';
import { OutboxRow } from './OutboxRow';
import { ProjectDetailsCard } from './ProjectDetailsCard';
import { useMoreSubtitles } from './useMoreSubtitles';

export function MoreScreen({ navigation, route }: ProjectTabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation('projects');
  const { projectId } = route.params;
  const { role } = useMember();
  const project = useProject(projectId);
  const subtitles = useMoreSubtitles(projectId);

  const outboxRow = (
    <OutboxRow projectId={projectId} onPress={() => navigation.navigate('Outbox', { projectId })} />
  );
  const settingsRow = (
    <ListRow
      icon="settings-outline"
      title={t('more.settings')}
      {...subtitles.settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen header={<ProjectHeader projectId={projectId} />} banner={<SyncBanner />}>
      {role === 'admin' ? (
        <>
          <ListGroup title={t('more.projectGroup')}>
            <ListRow
              icon="cloud-upload-outline"
              title={t('more.import')}
              {...subtitles.import}
              onPress={() => navigation.navigate('Import', { projectId })}
            />
            <ListRow
              icon="git-branch-outline"
              title={t('more.assignment')}
              {...subtitles.assignment}
              onPress={() => navigation.navigate('Assignment', { projectId })}
            />
            <ListRow
              icon="chatbubble-ellipses-outline"
              title={t('more.templates')}
              {...subtitles.templates}
              onPress={() => navigation.navigate('Templates', { projectId })}
            />
            {outboxRow}
            {project && (
              <ListRow
                icon="create-outline"
                title={t('setup.editTitle')}
                subtitle={t('more.detailsHint')}
                onPress={() => navigation.navigate('ProjectSetup', { projectId })}
              />
            )}
          </ListGroup>
          <ListGroup title={t('more.teamGroup')}>
            <ListRow
              icon="people-outline"
              title={t('more.team')}
              {...subtitles.team}
              onPress={() => navigation.navigate('Team')}
            />
            {settingsRow}
          </ListGroup>
        </>
      ) : (
        <>
          {project && <ProjectDetailsCard project={project} />}
          {role === 'collaborator' && <Notice icon="eye-outline" message={t('more.readOnly')} />}
          <ListGroup>
            {role === 'operator' && outboxRow}
            {settingsRow}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
