import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useDirectory } from '../../stores/useDirectory';
import type { Project } from '../../types/project';
import { DetailRow } from './DetailRow';

type ProjectDetailsCardProps = { project: Project };

/** The read-only counterpart of project setup, for members who cannot open that screen. */
export function ProjectDetailsCard({ project }: ProjectDetailsCardProps): ReactElement {
  const { t } = useTranslation('projects');
  const { formatDateRange, formatPyeongAndHectares } = useFormatters();
  const workTeamName = useDirectory().getWorkTeamName(project.workTeamId);
  const { totalAreaM2 } = project;

  return (
    <Card>
      <Text variant="subheading">{project.name}</Text>
      <Divider />
      <DetailRow label={t('setup.season')} value={project.season} />
      <DetailRow
        label={t('more.period')}
        value={formatDateRange(project.startDate, project.endDate)}
      />
      <DetailRow label={t('more.totalArea')} value={formatPyeongAndHectares(totalAreaM2)} />
      {workTeamName && <DetailRow label={t('setup.workTeam')} value={workTeamName} />}
    </Card>
  );
}
