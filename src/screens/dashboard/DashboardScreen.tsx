import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { ProjectTabScreenProps } from '../../navigation/routes';
import { useDirectory } from '../../stores/useDirectory';
import { useMember } from '../../stores/useSession';
import { ConnectionIndicator } from './ConnectionIndicator';
import { OutdatedNotice } from './OutdatedNotice';
import { ProgressHeadline } from './ProgressHeadline';
import { ProjectSections } from './ProjectSections';
import { StatusTotalsCard } from './StatusTotalsCard';
import { TotalsOnlyNotice } from './TotalsOnlyNotice';
import { useDashboard } from './useDashboard';
import { WorkTeamSections } from './WorkTeamSections';

export function DashboardScreen({
  navigation,
  route,
}: ProjectTabScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { projectId } = route.params;
  const isAdmin = useMember().role === 'admin';
  const { workTeams, getWorkTeamName } = useDirectory();
  const dashboard = useDashboard(projectId);
  const { query, project, progress, connectionState, workTeamId } = dashboard;
  const hasParcels = dashboard.hasTotalsOnly || Boolean(project?.parcelCount);
  const filterOptions = [
    { value: null, label: t('allWorkTeams') },
    ...workTeams.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const importAction = {
    label: t('empty.action'),
    icon: 'cloud-upload-outline' as const,
    onPress: () => navigation.navigate('Import', { projectId }),
  };

  const header = (
    <Header
      title={dashboard.title}
      subtitle={getWorkTeamName(workTeamId)}
      onBack={navigation.goBack}
      trailing={<ConnectionIndicator state={connectionState} />}
      overlap={progress && hasParcels && <StatusTotalsCard totals={progress.statusTotals} />}
    >
      {progress && hasParcels && <ProgressHeadline progress={progress} />}
    </Header>
  );

  if (dashboard.hasTotalsOnly) {
    return (
      <Screen layout="scrollWithHeader" header={header} refresh={dashboard.refresh}>
        <TotalsOnlyNotice />
      </Screen>
    );
  }

  return (
    <Screen layout="scrollWithHeader" header={header} refresh={dashboard.refresh}>
      <QueryState query={query}>
        {({ fetchedAtMs }) => (
          <>
            {(connectionState === 'offline' || query.error !== null) && (
              <OutdatedNotice fetchedAtMs={fetchedAtMs} error={query.error} />
            )}
            {project && hasParcels ? (
              <>
                {workTeams.length > 0 && (
                  <ChipRow
                    options={filterOptions}
                    value={workTeamId}
                    onChange={dashboard.setWorkTeamId}
                  />
                )}
                {workTeamId === null ? (
                  <ProjectSections project={project} />
                ) : (
                  <WorkTeamSections projectId={projectId} query={dashboard.workTeamQuery} />
                )}
              </>
            ) : (
              <EmptyState
                illustration="chart"
                title={t('empty.title')}
                message={t(isAdmin ? 'empty.adminMessage' : 'empty.memberMessage')}
                action={isAdmin ? importAction : undefined}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
