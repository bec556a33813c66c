import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SkeletonCards } from '../../components/SkeletonCards';
import { GroupSection } from './GroupSection';
import { ProgressSection } from './ProgressSection';
import type { DashboardQuery } from './useDashboardQuery';

type WorkTeamSectionsProps = { projectId: string; query: DashboardQuery };

export function WorkTeamSections({ projectId, query }: WorkTeamSectionsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <QueryState query={query} skeleton={<SkeletonCards cardCount={1} />}>
      {({ projects }) => {
        const operators = projects.find(({ id }) => id === projectId)?.operators ?? [];
        const otherProjects = projects.filter(
          ({ id, parcelCount }) => id !== projectId && parcelCount > 0,
        );
        return (
          <>
            {operators.length === 0 && <Notice message={t('emptyWorkTeam')} />}
            <GroupSection kind="operators" groups={operators} />
            <ProgressSection title={t('otherProjects')} rows={otherProjects} />
          </>
        );
      }}
    </QueryState>
  );
}
