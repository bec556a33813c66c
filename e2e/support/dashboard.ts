import type { Page } from '@playwright/test';

import { type Account, addMember, createWorkTeam } from '../../dev/client/accounts';
import { assignParcels, importParcels, setStatus } from '../../dev/client/projects';
import type { Project } from '../../src/types/project';
import { FieldPage } from './field';
import type { Translate } from './fixtures';

export async function openProjectTab(
  page: Page,
  t: Translate,
  project: Project,
  tab: 'Map' | 'Dashboard' | 'More',
): Promise<void> {
  const field = new FieldPage(page, t);
  await field.openProject(project);
  await field.openTab(tab);
}

/** Fills project with parcels in every status, held by two work teams and three operators. */
export async function createWorkInProgress(admin: Account, project: Project): Promise<void> {
  const firstTeam = await createWorkTeam(admin, '1팀');
  const secondTeam = await createWorkTeam(admin, '2팀');
  await createWorkTeam(admin, '3팀');
  const parcels = await importParcels(admin, project.id, { parcels: 120 });
  const operators = [
    { displayName: '이준호', workTeamId: firstTeam.id, completedCount: 26 },
    { displayName: '정민수', workTeamId: secondTeam.id, completedCount: 19 },
    {
      displayName: '응우옌 반 타인 (성덕면 임시 지원 방제사)',
      workTeamId: firstTeam.id,
      completedCount: 12,
    },
  ];
  for (const { completedCount, ...values } of operators) {
    const { uid } = await addMember(admin, { role: 'operator', ...values });
    const assigned = parcels.splice(0, 32);
    await assignParcels(admin, project.id, assigned, { assignee: uid });
    await setStatus(admin, assigned.splice(0, completedCount), 'completed');
    await setStatus(admin, assigned.splice(0, 3), 'started');
    await setStatus(admin, assigned, 'scheduled');
  }
}
