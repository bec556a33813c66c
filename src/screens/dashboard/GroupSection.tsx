import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../stores/useDirectory';
import type { GroupProgress } from '../../types/dashboard';
import { ProgressSection } from './ProgressSection';

type GroupSectionProps = { kind: 'workTeams' | 'operators'; groups: readonly GroupProgress[] };

/** Rows keep the directory's order, so that they do not move under the reader as work proceeds. */
export function GroupSection({ kind, groups }: GroupSectionProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { members, workTeams } = useDirectory();
  const entries =
    kind === 'workTeams'
      ? workTeams
      : members.map(({ uid, displayName }) => ({ id: uid, name: displayName }));

  const rows = groups.map((group) => {
    const index = entries.findIndex(({ id }) => id === group.id);
    const entry = entries[index];
    if (entry) return { ...group, name: entry.name, order: index };
    if (group.id !== null) return { ...group, name: t(`${kind}.former`), order: entries.length };
    return { ...group, name: t(`${kind}.unassigned`), order: entries.length + 1 };
  });
  rows.sort((first, second) => first.order - second.order);

  return <ProgressSection title={t(`${kind}.title`)} rows={rows} />;
}
