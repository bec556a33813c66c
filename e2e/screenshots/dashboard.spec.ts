import { createProject } from '../../dev/client/projects';
import { createWorkInProgress, openProjectTab } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/userActions';

test('dashboard', async ({ admin, captureScreen, context, openApp, page, project, t }) => {
  await createWorkInProgress(admin, project);
  await createProject(admin, {
    name: '전북특별자치도 김제시 부량면·성덕면 벼 병해충 3차 긴급 공동방제',
  });
  await openApp(admin);
  await openProjectTab(page, t, project, 'Dashboard');
  await expect(page.getByText(t('dashboard:live'), { exact: true })).toBeVisible();
  await expect(page.getByTestId('progress-1팀')).toBeVisible();
  await captureScreen('dashboard');

  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await captureScreen('dashboard-operators');

  await pressButton(page, '2팀');
  await expect(page.getByTestId('progress-정민수')).toBeVisible();
  await page.getByRole('heading', { name: project.name }).last().scrollIntoViewIfNeeded();
  await captureScreen('dashboard-filtered');

  await pressButton(page, '3팀');
  await expect(page.getByText(t('dashboard:emptyWorkTeam'))).toBeVisible();
  await captureScreen('dashboard-filtered-empty');

  await pressButton(page, t('dashboard:allWorkTeams'));
  await context.setOffline(true);
  await expect(page.getByText(t('dashboard:outdated.offline'))).toBeVisible();
  await captureScreen('dashboard-offline');
});

test('dashboard without figures', async ({
  admin,
  captureScreen,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const dashboardUrl = `${stack.apiUrls[0]}/dashboard?*`;
  await page.route(dashboardUrl, () => undefined);
  await openApp(admin);
  await openProjectTab(page, t, project, 'Dashboard');
  await captureScreen('dashboard-loading');

  await page.route(dashboardUrl, (route) => route.abort());
  await page.reload();
  await openProjectTab(page, t, project, 'Dashboard');
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('dashboard-no-connection');

  await page.route(dashboardUrl, (route) => route.fulfill({ status: 502 }));
  await pressButton(page, t('actions.retry'));
  await expect(page.getByText(t('states.errorTitle'))).toBeVisible();
  await captureScreen('dashboard-error');

  await page.unroute(dashboardUrl);
  await pressButton(page, t('actions.retry'));
  await expect(page.getByText(t('dashboard:empty.adminMessage'))).toBeVisible();
  await captureScreen('dashboard-empty');
});

test('first opened offline', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  t,
}) => {
  await createWorkInProgress(admin, project);
  await openApp(admin);
  await page.getByText(t('projects:badges.onDevice')).waitFor();
  await context.setOffline(true);
  await openProjectTab(page, t, project, 'Dashboard');
  await expect(page.getByText(t('dashboard:outdated.totalsOnly'))).toBeVisible();
  await captureScreen('dashboard-totals-only');
});
