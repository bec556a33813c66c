import { addMember, createTeam, createWorkTeam } from '../../dev/client/accounts';
import { createProject, importParcels, setStatus } from '../../dev/client/projects';
import { expect, test } from '../support/fixtures';

const LONG_NAME = '전북특별자치도 김제시 죽산면·부량면·성덕면 벼 병해충 3차 긴급 공동방제';

test('project list', async ({ admin, captureScreen, context, openApp, page, t }) => {
  const finishedProject = await createProject(admin, { name: '죽산면 벼 1차 공동방제' });
  await setStatus(
    admin,
    await importParcels(admin, finishedProject.id, { parcels: 30 }),
    'completed',
  );
  await createProject(admin, { name: '부량면 벼 2차 공동방제' });
  const project = await createProject(admin, { name: '죽산면 벼 2차 공동방제' });
  const parcels = await importParcels(admin, project.id, { parcels: 300 });
  await setStatus(admin, parcels.slice(0, 185), 'completed');
  await setStatus(admin, parcels.slice(185, 205), 'started');
  await setStatus(admin, parcels.slice(205, 265), 'scheduled');

  await openApp(admin);
  await expect(page.getByText(t('projects:badges.onDevice'), { exact: true })).toBeVisible();
  await captureScreen('projects-list');

  await context.setOffline(true);
  await expect(page.getByText(t('projects:badges.offline')).first()).toBeVisible();
  await captureScreen('projects-list-offline');
});

test('project list without data', async ({ admin, captureScreen, openApp, page, stack, t }) => {
  const projectsUrl = `${stack.apiUrls[0]}/projects`;
  await page.route(projectsUrl, () => undefined);
  await openApp(admin);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('projects-list-loading');

  await page.route(projectsUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('projects-list-no-connection');

  await page.route(projectsUrl, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(page.getByText(t('states.errorTitle'))).toBeVisible();
  await captureScreen('projects-list-error');

  await page.unroute(projectsUrl);
  await page.reload();
  await expect(page.getByText(t('projects:list.adminEmptyTitle'))).toBeVisible();
  await captureScreen('projects-list-empty-admin');
});

test('render error', async ({ admin, project, captureScreen, openApp, page, stack, t }) => {
  const json = [{ ...project, statusTotals: null }];
  await page.route(`${stack.apiUrls[0]}/projects`, (route) => route.fulfill({ json }));
  await openApp(admin);
  await expect(page.getByText(t('crash.title'))).toBeVisible();
  await captureScreen('app-render-error');
});

test('long names', async ({ captureScreen, openApp, page, stack, t }) => {
  const admin = await createTeam(stack, {
    teamName: LONG_NAME,
    displayName: 'Alexandria Montgomery-Featherstonehaugh',
  });
  await createProject(admin, {
    name: LONG_NAME,
    season: '2027 여름 장마 이후 출수기 전후 긴급 방제',
  });
  await openApp(admin);
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await captureScreen('projects-list-long-names');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await page.getByRole('tab', { name: t('tabs.More') }).click();
  await captureScreen('projects-more-long-names');
});

test('new project', async ({ admin, captureScreen, openApp, page, t }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await createWorkTeam(admin, '1팀');
  await createWorkTeam(admin, '2팀');
  await openApp(admin);
  await pressButton(t('projects:list.newProject'));
  await captureScreen('projects-setup-new');

  await pressButton(t('projects:setup.create'));
  await captureScreen('projects-setup-invalid');

  await pressButton(t('projects:setup.workTeam'));
  await expect(page.getByRole('radio', { name: '1팀' })).toBeVisible();
  await captureScreen('projects-setup-work-team');

  await page.getByRole('radio', { name: '1팀' }).click();
  await pressButton(t('actions.back'));
  await captureScreen('projects-setup-unsaved');
});

test("an admin's project menu", async ({ admin, project, captureScreen, openApp, page, t }) => {
  await addMember(admin, { role: 'operator', workTeamId: (await createWorkTeam(admin, '1팀')).id });
  const parcels = await importParcels(admin, project.id, { parcels: [{ ownerPhone: '' }, {}, {}] });
  await setStatus(admin, parcels.slice(0, 2), 'completed');
  await openApp(admin);
  await page.getByRole('button', { name: project.name }).click();
  await page.getByRole('tab', { name: t('tabs.More') }).click();
  await expect(page.getByText(t('projects:more.failedMessageCount', { count: 1 }))).toBeVisible();
  await captureScreen('projects-more-admin');

  await page.getByRole('button', { name: t('projects:setup.editTitle') }).click();
  await captureScreen('projects-setup-edit');

  await page.getByRole('button', { name: t('projects:deletion.action') }).click();
  await expect(page.getByText(t('projects:deletion.events'))).toBeVisible();
  await captureScreen('projects-delete');
});

for (const role of ['operator', 'collaborator'] as const) {
  test(`the ${role} role's project menu`, async ({
    admin,
    project,
    captureScreen,
    openApp,
    page,
    t,
  }) => {
    await importParcels(admin, project.id, { parcels: 30 });
    await openApp(
      await addMember(admin, { role, projectIds: role === 'collaborator' ? [project.id] : [] }),
    );
    await page.getByRole('button', { name: project.name }).click();
    await page.getByRole('tab', { name: t('tabs.More') }).click();
    await captureScreen(`projects-more-${role}`);

    await admin.api.DELETE('/projects/{project_id}', {
      params: { path: { project_id: project.id } },
    });
    await expect(page.getByText(t('projects:unavailable.title'))).toBeVisible();
    await captureScreen(`projects-unavailable-${role}`);

    await page.getByRole('button', { name: t('projects:unavailable.action') }).click();
    await captureScreen(`projects-list-empty-${role}`);
  });
}
