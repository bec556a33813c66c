import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useProject } from '../../stores/useProjects';
import { Header } from '../Header';
import { Text } from '../Text';

type ProjectHeaderProps = {
  projectId: string;
  /** Defaults to the project's season and spray dates. */
  subtitle?: string;
};

export function ProjectHeader({ projectId, subtitle }: ProjectHeaderProps): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { formatSchedule } = useFormatters();
  const project = useProject(projectId);
  if (!project) return <Header subtitle={subtitle} onBack={navigation.goBack} />;

  const percent = project.progressPercent;
  return (
    <Header
      title={project.name}
      subtitle={subtitle ?? formatSchedule(project)}
      onBack={navigation.goBack}
      trailing={
        <Text
          variant="heading"
          color="highlight"
          accessibilityLabel={t('list.progress', { percent })}
        >
          {percent}%
        </Text>
      }
    />
  );
}
