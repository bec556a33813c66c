import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedStatusBar } from '../../components/project/SegmentedStatusBar';
import { Text } from '../../components/Text';
import { mapStatuses } from '../../domain/status';
import { useFormatters } from '../../i18n/useFormatters';
import type { DisplayedProject } from '../../services/sync/projectList';
import { createStyles, useStyles } from '../../theme';
import { ProjectBadge } from './ProjectBadge';

type ProjectCardProps = { project: DisplayedProject; isOnline: boolean; onPress(): void };

export function ProjectCard({ project, isOnline, onPress }: ProjectCardProps): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles(makeStyles);
  const { formatPyeongShare, formatSchedule } = useFormatters();
  const areas = mapStatuses((status) => project.statusTotals[status].areaM2);
  const areaLabel = formatPyeongShare(areas.completed, project.totalAreaM2);

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="subheading" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {formatSchedule(project)}
          </Text>
        </View>
        <Text variant="title">
          {project.progressPercent}
          <Text variant="subheading">%</Text>
        </Text>
      </View>
      <SegmentedStatusBar areas={areas} />
      <View style={styles.row}>
        <Text variant="secondary" style={styles.titles}>
          {project.parcelCount > 0 ? areaLabel : t('list.noParcels')}
        </Text>
        <ProjectBadge project={project} isOnline={isOnline} />
      </View>
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
}));
