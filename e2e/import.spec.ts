import { createZip, downloadParcels, importParcels, setStatus } from '../dev/client/projects';
import { FIRST_ROW_CENTROID } from '../dev/seed/parcelZip';
import { FieldPage } from './support/field';
import { expect, test } from './support/fixtures';
import { ImportPage } from './support/import';

test('acceptance 2: three EPSG:5174 polygons are previewed and appear grey at their village', async ({
  admin,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);

  await importPage.pickZip(await createZip(stack, { parcels: [{}, {}, {}] }));
  await importPage.openPreview();
  await expect(page.getByLabel(`${t('import:preview.ok')} 3`)).toBeVisible();
  await expect(page.getByLabel(`${t('import:preview.rejected')} 0`)).toBeVisible();
  expect((await downloadParcels(admin, project.id)).parcels).toEqual([]);
  await importPage.pressConfirm(3);
  await importPage.openMap();

  const { parcels } = await downloadParcels(admin, project.id);
  expect(parcels).toHaveLength(3);
  expect(parcels[0]!.centroid.lat).toBeCloseTo(FIRST_ROW_CENTROID.lat, 5);
  expect(parcels[0]!.centroid.lng).toBeCloseTo(FIRST_ROW_CENTROID.lng, 5);
  const field = new FieldPage(page, t);
  for (const parcel of parcels) {
    await field.expectStatus(parcel, 'received');
    await expect(field.getPolygon(parcel)).toBeInViewport();
  }
});

test('acceptance 3: a zip in another coordinate system is rejected and creates no parcels', async ({
  admin,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);

  await importPage.pickZip(await createZip(stack, { parcels: 3, prjEpsg: 5186 }));

  await importPage.expectText(t('import:failures.unsupportedCrs.cause', { subjects: 'EPSG:5186' }));
  await importPage.expectText(t('import:failures.unsupportedCrs.fix'));
  expect((await downloadParcels(admin, project.id)).parcels).toEqual([]);
});

test('a re-upload is remapped, survives a restart, keeps statuses and removes missing parcels', async ({
  admin,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const rows = ['A', 'B', 'C'].map((parcelNo) => ({ parcelNo }));
  const [, renamed, missing] = await importParcels(admin, project.id, { parcels: rows });
  await setStatus(admin, [renamed!], 'started');
  const changedRows = [
    { parcelNo: 'A', crop: '논콩' },
    { parcelNo: 'B', ownerName: '한명희', ownerPhone: '' },
    { parcelNo: 'D' },
    { parcelNo: 'D' },
  ];
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);
  await importPage.pickZip(await createZip(stack, { parcels: changedRows }));
  await importPage.expectText(t('import:mapping.title'));

  await page.reload();
  await importPage.openScreen(project);
  await importPage.getButton(`${t('import:fields.crop')}, 작물`).click();
  await page.getByRole('radio', { name: t('import:mapping.unmapped') }).click();
  await importPage.openPreview();
  await importPage.expectText(t('import:rejects.duplicate', { row: 3 }));
  await importPage.getButton(t('import:categories.warnings', { total: 1 })).click();
  await importPage.expectText(t('import:warnings.phoneDropped'));
  await page.getByRole('switch').click();
  await importPage.pressConfirm(3);
  await importPage.getButton(t('import:confirm.importAndRemove')).click();
  await importPage.openMap();

  const field = new FieldPage(page, t);
  await field.expectStatus(renamed!, 'started');
  await expect(field.getPolygon(missing!)).toHaveCount(0);
  expect((await downloadParcels(admin, project.id)).parcels).toMatchObject([
    { parcelNo: 'A', crop: '벼' },
    { parcelNo: 'B', ownerName: '한명희', ownerPhoneMasked: null, status: 'started' },
    { parcelNo: 'D', status: 'received' },
  ]);
});
