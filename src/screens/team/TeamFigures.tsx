import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip } from '../../components/FigureStrip';
import { useFormatters } from '../../i18n/useFormatters';
import type { TeamOverview } from '../../types/team';

type TeamFiguresProps = { overview: TeamOverview | undefined };

export function TeamFigures({ overview }: TeamFiguresProps): ReactElement {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatters();
  const formatCount = (items: unknown[] | undefined): string =>
    items ? formatNumber(items.length) : '–';
  return (
    <FigureStrip
      figures={[
        {
          label: t('figures.members'),
          value: formatCount(overview?.members.filter(({ active }) => active)),
        },
        { label: t('figures.workTeams'), value: formatCount(overview?.workTeams) },
        { label: t('figures.invitations'), value: formatCount(overview?.invitations) },
      ]}
    />
  );
}
