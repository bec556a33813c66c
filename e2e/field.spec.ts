import { type Account, addMember } from '../dev/client/accounts';
import { getData } from '../dev/client/apiClient';
import { assignParcels, downloadParcels, importParcels, setStatus } from '../dev/client/projects';
import type { ParcelRow } from '../dev/seed/parcelZip';
import type { Project } from '../src/types/project';
import { FieldPage } from './support/field';
import { expect, test as base } from './support/fixtures';

const test = base.extend<{ openProjectAs(account: Account): Promise<FieldPage> }>({
  openProjectAs: ({ page, t, openApp, project }, provide) =>
    provide(async (account) => {
      const field = new FieldPage(page, t);
      await openApp(account);
      await field.openProject(project);
      return field;
    }),
});

async function createOperatorWithParcels(admin: Account, project: Project, rows: ParcelRow[]) {
  const operator = await addMember(admin, { role: 'operator' });
  const parcels = await importParcels(admin, project.id, { parcels: rows });
  await assignParcels(admin, project.id, parcels, { assignee: operator.uid });
  return { operator, parcels, parcel: parcels[0]! };
}

async function getStatuses(admin: Account, project: Project) {
  return (await downloadParcels(admin, project.id)).parcels.map(({ status }) => status);
}

test('acceptance 4: a status change sends a text', async ({
  admin,
  project,
  page,
  openProjectAs,
  t,
  listMessages,
}) => {
  const phone = '010-1004-0001';
  const { operator, parcel } = await createOperatorWithParcels(admin, project, [
    { ownerPhone: phone },
  ]);
  for (const [status, enabled] of [
    ['scheduled', false],
    ['started', true],
  ] as const) {
    const body = { projectId: project.id, status, enabled, body: '{owner} 님, {parcel} {status}' };
    await getData(admin.api.PUT('/templates', { body }));
  }
  await setStatus(admin, [parcel], 'scheduled');
  const field = await openProjectAs(operator);
  await field.expectStatus(parcel, 'scheduled');

  await field.advanceParcel(parcel, 'started');

  await field.openTab('More');
  await page.getByRole('button', { name: t('projects:more.outbox') }).click();
  const message = page.getByTestId('message-card');
  await expect(message).toHaveCount(1);
  await expect(message).toContainText('박순자 님, 죽산리 412-1 방제 중');
  await expect(message).toContainText('전달 완료');
  expect(listMessages(phone)).toHaveLength(1);
});

test('acceptance 10: a collaborator sees no status buttons and no phone number', async ({
  admin,
  project,
  openProjectAs,
}) => {
  const [parcel] = await importParcels(admin, project.id, { parcels: [{}] });
  const collaborator = await addMember(admin, { role: 'collaborator', projectIds: [project.id] });
  const field = await openProjectAs(collaborator);

  await field.openParcel(parcel!);

  await expect(field.sheet.getByText('박순자 · 벼', { exact: true })).toBeVisible();
  await expect(field.sheet).not.toContainText('4821');
  await expect(field.sheet.getByRole('button')).toHaveText(['', /이력/, /길안내/]);
});

test('acceptance 11: Navigate opens Kakao Navi at the centroid', async ({
  admin,
  project,
  page,
  openProjectAs,
  t,
}) => {
  const { operator, parcel } = await createOperatorWithParcels(admin, project, [{}]);
  const field = await openProjectAs(operator);
  await field.openParcel(parcel);

  await page.getByRole('button', { name: t('field:sheet.navigate') }).click();

  await expect.poll(() => page.evaluate(() => window.openedUrls)).toHaveLength(1);
  const url = new URL(await page.evaluate(() => window.openedUrls![0]!));
  expect(url.protocol).toBe('kakaonavi-sdk:');
  expect(JSON.parse(url.searchParams.get('param')!)).toEqual({
    destination: {
      name: '죽산리 412-1',
      x: parcel.centroid.lng.toFixed(6),
      y: parcel.centroid.lat.toFixed(6),
    },
    option: { coord_type: 'wgs84' },
  });
});

test('a swipe advances one parcel and Undo takes it back', async ({
  admin,
  project,
  page,
  openProjectAs,
  t,
}) => {
  const { operator, parcels } = await createOperatorWithParcels(admin, project, [{}, {}]);
  const field = await openProjectAs(operator);
  await field.openTab('List');

  await field.swipeRow(parcels[1]!);
  await expect.poll(() => getStatuses(admin, project)).toEqual(['received', 'scheduled']);
  await expect(field.sheet).toBeHidden();

  await page.getByRole('button', { name: t('field:list.undo') }).click();
  await expect(page.getByTestId('group-received')).toContainText('2필지');
  await expect.poll(() => getStatuses(admin, project)).toEqual(['received', 'received']);
});

test('a double tap advances once, and Undo says that the message has gone', async ({
  admin,
  project,
  page,
  openProjectAs,
  t,
}) => {
  const { operator, parcel } = await createOperatorWithParcels(admin, project, [{}]);
  const field = await openProjectAs(operator);
  await field.openParcel(parcel);

  await field.nextStatusButton.dblclick({ delay: 60 });

  const hint = t('field:sheet.messageAlreadySent', { status: t('status.scheduled') });
  await expect(field.sheet.getByText(hint)).toBeVisible();
  await field.expectStatus(parcel, 'scheduled');

  await page.getByRole('button', { name: t('field:sheet.undo') }).click();
  await field.expectStatus(parcel, 'received');
  await expect.poll(() => getStatuses(admin, project)).toEqual(['received']);
});
