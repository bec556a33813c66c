import { importParcels } from '../../dev/client/projects';
import { chooseOption, dragLasso, openAssignment } from '../support/assignment';
import { createWorkInProgress } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/userActions';

test('assignment', async ({ admin, captureScreen, openApp, page, project, t }) => {
  await createWorkInProgress(admin, project);
  await openApp(admin);
  await openAssignment(page, t, project);
  await expect(page.getByText(t('assignment:selection.empty'))).toBeVisible();
  await captureScreen('assignment-map');

  await pressButton(page, t('assignment:modes.lasso'));
  await dragLasso(page, 0.25, 0.2);
  await expect(page.getByText(t('assignment:selection.empty'))).toBeHidden();
  await captureScreen('assignment-lasso');

  await pressButton(page, t('assignment:assign.open'));
  await chooseOption(page, '이준호');
  await captureScreen('assignment-candidates');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('assignment:status.open'));
  await chooseOption(page, t('status.completed'));
  await expect(page.getByRole('button', { name: /\d/ }).last()).toBeEnabled();
  await captureScreen('assignment-status');

  await pressButton(page, t('assignment:status.forward.switchDirection'));
  await chooseOption(page, t('status.scheduled'));
  await expect(page.getByText(t('assignment:status.noMessages'))).toBeVisible();
  await captureScreen('assignment-status-backward');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('assignment:modes.list'));
  await captureScreen('assignment-list');

  await pressButton(page, t('assignment:filter.allHolders'));
  await captureScreen('assignment-filter');

  await chooseOption(page, '3팀');
  await expect(page.getByText(t('assignment:list.noResultsTitle'))).toBeVisible();
  await captureScreen('assignment-no-results');

  await pressButton(page, t('assignment:modes.tap'));
  await captureScreen('assignment-map-no-results');
});

test('assignment without parcels or a connection', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  t,
}) => {
  await openApp(admin);
  await openAssignment(page, t, project);
  await expect(page.getByText(t('field:states.noParcelsTitle')).last()).toBeVisible();
  await captureScreen('assignment-empty');

  await importParcels(admin, project.id, { parcels: 30 });
  await pressButton(page, t('assignment:modes.lasso'));
  await dragLasso(page, 0.25, 0.2);
  await context.setOffline(true);
  await expect(page.getByText(t('assignment:offline'))).toBeVisible();
  await captureScreen('assignment-offline');

  await pressButton(page, t('assignment:assign.open'));
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('assignment-candidates-offline');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('assignment:status.open'));
  await chooseOption(page, t('status.scheduled'));
  await expect(page.getByText(t('errors.networkError'))).toBeVisible();
  await captureScreen('assignment-status-offline');
});

test('20,000 parcels', async ({ admin, captureScreen, openApp, page, project, t }) => {
  const count = 20_000;
  await importParcels(admin, project.id, { parcels: count });
  await openApp(admin);
  await openAssignment(page, t, project);
  await pressButton(page, t('assignment:modes.list'));
  await page.getByRole('checkbox', { name: t('assignment:list.selectAll', { count }) }).click();
  await expect(page.getByText(t('assignment:selection.count', { count }))).toBeVisible();
  await captureScreen('assignment-list-20000');
});
