import { addMember } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { assignParcels, importParcels, setStatus } from '../../dev/client/projects';
import { FieldPage } from '../support/field';
import { expect, test } from '../support/fixtures';

const LONG_ADDRESS = '전북특별자치도 김제시 죽산면 죽산리 해학로 안길 산 1412-13';

test('settings with nothing pending', async ({ admin, captureScreen, openApp, page, t }) => {
  await openApp(admin);
  await page.getByRole('button', { name: t('settings:title') }).click();
  await expect(page.getByText(t('settings:sync.nothingPending'))).toBeVisible();
  await captureScreen('settings-synced');

  await page.getByRole('button', { name: t('settings:display.language') }).click();
  await captureScreen('settings-language');
});

test('settings with unsent changes', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const operator = await addMember(admin, { role: 'operator' });
  const rows = [{}, { address: LONG_ADDRESS }, {}];
  const parcels = await importParcels(admin, project.id, { parcels: rows });
  await assignParcels(admin, project.id, parcels, { assignee: operator.uid });
  const field = new FieldPage(page, t);
  const syncUrl = `${stack.apiUrls[0]}/sync`;
  await openApp(operator);
  await field.openProject(project);
  await field.expectStatus(parcels[0]!, 'received');

  await context.setOffline(true);
  for (const parcel of parcels) await field.advanceParcel(parcel, 'scheduled', 'started');
  await captureScreen('settings-banner-offline');
  await page
    .getByRole('button', { name: t('settings:banner.offlinePending', { count: 6 }) })
    .click();
  await captureScreen('settings-pending');

  await page.getByRole('button', { name: t('settings:signOut.action') }).click();
  await captureScreen('settings-sign-out');
  await page.getByRole('button', { name: t('actions.cancel') }).click();

  await page.route(syncUrl, (route) => route.fulfill({ status: 502 }));
  await context.setOffline(false);
  await expect(page.getByText(t('errors.serverError'))).toBeVisible();
  await page.getByRole('heading', { name: t('settings:title') }).scrollIntoViewIfNeeded();
  await captureScreen('settings-server-error');

  await setStatus(admin, [parcels[1]!], 'completed');
  await page.unroute(syncUrl);
  await expect(page.getByText(t('settings:issues.title', { count: 2 }))).toBeVisible();
  await captureScreen('settings-issues');

  await page.getByRole('button', { name: t('actions.back') }).click();
  await field.openParcel(parcels[1]!);
  await captureScreen('settings-issues-on-parcel');
});

test('settings of a collaborator with unsendable changes', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  t,
}) => {
  const operator = await addMember(admin, { role: 'operator' });
  const parcels = await importParcels(admin, project.id, { parcels: [{}] });
  await assignParcels(admin, project.id, parcels, { assignee: operator.uid });
  const field = new FieldPage(page, t);
  await openApp(operator);
  await field.openProject(project);
  await field.expectStatus(parcels[0]!, 'received');
  await context.setOffline(true);
  await field.advanceParcel(parcels[0]!, 'scheduled');
  await page
    .getByRole('button', { name: t('settings:banner.offlinePending', { count: 1 }) })
    .click();

  await getData(
    admin.api.PUT('/members/{member_id}', {
      params: { path: { member_id: operator.uid } },
      body: { role: 'collaborator', projectIds: [project.id] },
    }),
  );
  await context.setOffline(false);
  await expect(page.getByText(t('settings:discard.notice'))).toBeVisible();
  await captureScreen('settings-unsendable');

  await page.getByRole('button', { name: t('settings:discard.action') }).click();
  await captureScreen('settings-discard');
  await page.getByRole('button', { name: t('settings:discard.confirm', { count: 1 }) }).click();
  await expect(page.getByText(t('settings:sync.nothingPending'))).toBeVisible();
});
