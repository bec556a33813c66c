import { type Account, addMember } from '../dev/client/accounts';
import { getData } from '../dev/client/apiClient';
import { assignParcels, importParcels, setStatus } from '../dev/client/projects';
import { FieldPage } from './support/field';
import { expect, test } from './support/fixtures';

/** Gives a new operator two started parcels, whose owner has had no message yet. */
async function prepareOperator(admin: Account, projectId: string, ownerPhone: string) {
  const template = { projectId, status: 'started', body: '{parcel}', enabled: false } as const;
  await getData(admin.api.PUT('/templates', { body: template }));
  const operator = await addMember(admin, { role: 'operator' });
  const rows = [{ ownerPhone }, { ownerPhone }];
  const parcels = await importParcels(admin, projectId, { parcels: rows });
  await assignParcels(admin, projectId, parcels, { assignee: operator.uid });
  await setStatus(admin, parcels, 'started');
  return { operator, parcels };
}

async function listOutbox(admin: Account, projectId: string) {
  return (await getData(admin.api.GET('/outbox', { params: { query: { projectId } } }))).messages;
}

test('acceptance 6: changes made offline sync on reconnect and queue their texts', async ({
  admin,
  context,
  listMessages,
  openApp,
  page,
  project,
  t,
}) => {
  const ownerPhone = '010-6006-0001';
  const { operator, parcels } = await prepareOperator(admin, project.id, ownerPhone);
  const field = new FieldPage(page, t);
  await openApp(operator);
  await field.openProject(project);
  await field.expectStatus(parcels[0]!, 'started');

  await context.setOffline(true);
  for (const parcel of parcels) {
    await field.advanceParcel(parcel, 'completed');
    await expect(field.getPendingDot(parcel)).toBeVisible();
  }
  const bannerName = t('settings:banner.offlinePending', { count: 2 });
  await expect(page.getByRole('button', { name: bannerName })).toBeVisible();
  expect(await listOutbox(admin, project.id)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByTestId(/^pending-dot-/)).toHaveCount(0, { timeout: 30_000 });
  for (const parcel of parcels) await field.expectStatus(parcel, 'completed');
  expect(await listOutbox(admin, project.id)).toHaveLength(2);
  await expect.poll(() => listMessages(ownerPhone)).toHaveLength(2);
});

test('a cold start without a connection opens the map, and later syncs unprompted', async ({
  admin,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const { operator, parcels } = await prepareOperator(admin, project.id, '010-6006-0002');
  const parcel = parcels[0]!;
  const field = new FieldPage(page, t);
  await openApp(operator);
  await expect(page.getByText(t('projects:badges.onDevice'))).toBeVisible();

  // The browser still reports a connection, as a phone does on a dead link.
  const apiPattern = `${stack.apiUrls[0]}/**`;
  await page.route(apiPattern, (route) => route.abort());
  await page.reload();
  await field.openProject(project);
  await field.advanceParcel(parcel, 'completed');
  await page.reload();
  await expect(page.getByRole('button', { name: project.name })).toContainText('50.0');
  await field.openProject(project);
  await expect(field.getPendingDot(parcel)).toBeVisible();

  await page.unroute(apiPattern);
  await expect(field.getPendingDot(parcel)).toBeHidden({ timeout: 30_000 });
  expect(await listOutbox(admin, project.id)).toMatchObject([{ parcelId: parcel.id }]);
});
