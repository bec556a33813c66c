import { type Account, addMember, createWorkTeam } from '../../dev/client/accounts';
import {
  assignParcels,
  buildStatusChange,
  createProject,
  importParcels,
  setStatus,
  syncItems,
} from '../../dev/client/projects';
import type { Parcel } from '../../src/types/parcel';
import type { Project } from '../../src/types/project';
import { FieldPage } from '../support/field';
import { expect, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;
const PARCEL_PAGES = '**/projects/*/parcels*';

/** A working day: the northern rows are completed, and one parcel is being sprayed. */
async function arrangeWorkday(admin: Account, project: Project) {
  const workTeam = await createWorkTeam(admin, '1팀');
  const operator = await addMember(admin, {
    role: 'operator',
    displayName: '이준호',
    workTeamId: workTeam.id,
  });
  const all = await importParcels(admin, project.id, { parcels: 96 });
  const parcels = all.filter(({ centroid }) => centroid.lng < all[0]!.centroid.lng + 0.0036);
  await assignParcels(admin, project.id, parcels, { assignee: operator.uid });
  const middle = Math.floor(parcels.length / 2);
  const current = parcels[middle]!;
  await setStatus(admin, parcels.slice(0, middle), 'completed');
  await setStatus(admin, parcels.slice(middle + 1, -8), 'scheduled');
  await syncItems(operator, [
    buildStatusChange(current.id, 'received', 'scheduled', new Date(Date.now() - 50 * HOUR_MS)),
    buildStatusChange(current.id, 'scheduled', 'started', new Date(Date.now() - HOUR_MS / 30)),
  ]);
  return { operator, parcels, current, next: parcels[middle + 1]! };
}

test('map and sheet', async ({ admin, project, page, context, openApp, t, captureScreen }) => {
  const { operator, current } = await arrangeWorkday(admin, project);
  const field = new FieldPage(page, t);
  await openApp(operator);
  await field.openProject(project);
  await field.expectStatus(current, 'started');
  await captureScreen('field-map');

  await page.getByRole('button', { name: t('field:map.filter') }).click();
  await captureScreen('field-map-filter');
  await page.getByRole('radio', { name: t('field:map.allStatuses') }).click();

  // Leaflet zooms in by one level on this key.
  await page.getByTestId('map').press('Equal');
  await field.openParcel(current);
  await page.getByTestId('parcel-note').click();
  await page.getByRole('textbox').fill('북쪽에 전깃줄, 옆 밭은 친환경');
  await captureScreen('field-sheet-note');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await expect(field.getPendingDot(current)).toBeHidden();
  await captureScreen('field-sheet');

  await context.setOffline(true);
  await field.nextStatusButton.click();
  await expect(page.getByRole('button', { name: t('field:sheet.undo') })).toBeEnabled();
  await captureScreen('field-sheet-completed-offline');
  await page.getByRole('button', { name: t('field:sheet.undo') }).click();
  await page.getByRole('button', { name: t('field:history.title') }).click();
  await captureScreen('field-sheet-history');
  await page.keyboard.press('Escape');
  await field.nextStatusButton.click();
  await field.closeParcel();
  await captureScreen('field-map-offline');

  await page.getByRole('button', { name: t('field:map.filter') }).click();
  await page.getByRole('radio', { name: t('status.started') }).click();
  await captureScreen('field-map-no-results');
});

test('list', async ({ admin, project, page, openApp, t, captureScreen }) => {
  const { operator, next } = await arrangeWorkday(admin, project);
  const field = new FieldPage(page, t);
  await openApp(operator);
  await field.openProject(project);
  await field.openTab('List');
  await field.dragRow(next);
  await captureScreen('field-list');
  await page.mouse.up();
  await page.getByRole('button', { name: t('field:list.undo') }).waitFor();
  await captureScreen('field-list-advanced');

  await field.getRow(next).click();
  await captureScreen('field-list-sheet');
  await field.closeParcel();

  await page.getByRole('searchbox').fill('홍길동');
  await page.getByText(t('field:list.noResultsTitle')).waitFor();
  await captureScreen('field-list-no-results');
});

test('admin and collaborator', async ({
  admin,
  project,
  page,
  openApp,
  openSecondDevice,
  t,
  captureScreen,
}) => {
  const { current } = await arrangeWorkday(admin, project);
  const field = new FieldPage(page, t);
  await openApp(admin);
  await field.openProject(project);
  await field.expectStatus(current, 'started');
  await captureScreen('field-admin-map');

  await field.openParcel(current);
  await captureScreen('field-admin-sheet');
  await page.getByRole('button', { name: t('field:setStatus.title') }).click();
  await captureScreen('field-admin-set-status');
  await page.getByRole('radio', { name: t('status.received') }).click();
  await captureScreen('field-admin-move-back');
  await page.getByRole('button', { name: t('field:setStatus.confirm') }).click();
  await field.closeParcel();
  await page.getByRole('button', { name: t('field:scope.mine'), exact: true }).click();
  await captureScreen('field-admin-none-assigned');

  const collaborator = await addMember(admin, { role: 'collaborator', projectIds: [project.id] });
  const secondPage = await openSecondDevice(collaborator);
  const secondField = new FieldPage(secondPage, t);
  await secondField.openProject(project);
  await secondField.openParcel(current);
  await captureScreen('field-collaborator-sheet', secondPage);
});

test('long names', async ({ admin, page, openApp, t, captureScreen }) => {
  const project = await createProject(admin, {
    name: '전북특별자치도 김제시 죽산면 벼 병해충 2차 항공 공동방제 지원 사업',
  });
  const row = {
    address: '전북특별자치도 김제시 죽산면 죽산리 산 1412-32 외 2필지',
    ownerName: '농업회사법인 지평선친환경쌀영농조합 대표 남궁순자',
    crop: '가루쌀(바로미2), 논콩 이모작',
    areaM2: 123_456,
  };
  const parcels: Parcel[] = await importParcels(admin, project.id, {
    parcels: [row, { ...row, ownerPhone: '' }, { ownerName: '', crop: '' }, {}, {}, {}],
  });
  const field = new FieldPage(page, t);
  await openApp(admin);
  await field.openProject(project);
  await field.openParcel(parcels[0]!);
  await captureScreen('field-sheet-long-names');
  await field.closeParcel();

  await field.openTab('List');
  await field.getRow(parcels[1]!).waitFor();
  await captureScreen('field-list-long-names');

  await page.evaluate(() => (window.unsupportedUrlPrefixes = ['']));
  await field.getRow(parcels[1]!).click();
  await page.getByRole('button', { name: t('field:sheet.navigate') }).click();
  await captureScreen('field-sheet-no-number-no-navigation');
});

test('no parcels', async ({
  admin,
  project,
  page,
  openApp,
  openSecondDevice,
  t,
  captureScreen,
}) => {
  await openApp(admin);
  await new FieldPage(page, t).openProject(project);
  await page.getByRole('heading', { name: t('field:states.noParcelsTitle') }).waitFor();
  await captureScreen('field-no-parcels');

  const secondPage = await openSecondDevice(await addMember(admin, { role: 'operator' }));
  await new FieldPage(secondPage, t).openProject(project);
  await secondPage.getByRole('heading', { name: t('field:states.noneAssignedTitle') }).waitFor();
  await captureScreen('field-none-assigned', secondPage);
});

test('not on the device', async ({ admin, project, page, openApp, t, captureScreen }) => {
  await page.route(PARCEL_PAGES, (route) => route.abort());
  await openApp(admin);
  await new FieldPage(page, t).openProject(project);
  await page.getByText(t('field:states.notOnDeviceTitle')).waitFor();
  await captureScreen('field-not-on-device');
});

test('server error', async ({ admin, project, page, openApp, t, captureScreen }) => {
  await page.route(PARCEL_PAGES, (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(admin);
  await new FieldPage(page, t).openProject(project);
  await page.getByRole('heading', { name: t('states.errorTitle') }).waitFor();
  await captureScreen('field-error');
});

test('superseded change', async ({ admin, project, page, openApp, t, captureScreen }) => {
  const { operator, next } = await arrangeWorkday(admin, project);
  const field = new FieldPage(page, t);
  await openApp(operator);
  await field.openProject(project);
  await field.openParcel(next);
  await page.route('**/sync', (route) => route.abort());
  await field.nextStatusButton.click();
  await field.getPendingDot(next).waitFor();
  await setStatus(admin, [{ ...next, status: 'scheduled' }], 'completed');
  await page.unroute('**/sync');
  await field.sheet.getByRole('button', { name: t('settings:issues.dismiss') }).waitFor();
  await captureScreen('field-sheet-superseded');
});

test('20,000 parcels', async ({ admin, project, page, openApp, t, captureScreen }) => {
  await importParcels(admin, project.id, { parcels: 20_000 });
  let resumeDownload = () => {};
  const resumption = new Promise<void>((resolve) => (resumeDownload = resolve));
  let pageCount = 0;
  await page.route(PARCEL_PAGES, async (route) => {
    if (++pageCount > 7) await resumption;
    await route.continue();
  });
  const field = new FieldPage(page, t);
  await openApp(admin);
  await field.openProject(project);
  await page.getByText('7,000').waitFor();
  await captureScreen('field-downloading');
  resumeDownload();

  const clusters = page.getByTestId('cluster');
  await clusters.first().waitFor();
  await captureScreen('field-map-20000');
  await clusters.first().click();
  await captureScreen('field-map-20000-zoomed');

  await field.openTab('List');
  await page.getByTestId('group-received').waitFor();
  await captureScreen('field-list-20000');
});
