import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjects } from '../../stores/useProjects';
import type { ProjectProgress } from '../../types/dashboard';
import { GroupSection } from './GroupSection';
import { ProgressSection } from './ProgressSection';

type ProjectSectionsProps = { project: ProjectProgress };

export function ProjectSections({ project }: ProjectSectionsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const otherProjects = useProjects().projects.filter(({ id }) => id !== project.id);
  return (
    <>
      {project.workTeams.some(({ id }) => id !== null) && (
        <GroupSection kind="workTeams" groups={project.workTeams} />
      )}
      <GroupSection kind="operators" groups={project.operators} />
      <ProgressSection title={t('otherProjects')} rows={otherProjects} />
    </>
  );
}
