import { importParcels } from '../../dev/client/projects';
import { FieldPage } from '../support/field';
import { expect, test } from '../support/fixtures';

test('slow storage', async ({ admin, project, page, openApp, t, captureScreen }) => {
  await importParcels(admin, project.id, { parcels: 30 });
  const field = new FieldPage(page, t);
  await openApp(admin);
  await page.getByText(t('projects:badges.onDevice')).waitFor();
  await page.reload();
  await page.getByText(t('projects:badges.onDevice')).waitFor();

  // The preview stores in IndexedDB. A request without handlers never settles.
  await page.evaluate(() => (IDBObjectStore.prototype.get = () => ({}) as IDBRequest));
  await field.openProject(project);
  await page.getByRole('progressbar', { name: t('states.loading') }).waitFor();
  await captureScreen('storage-map-loading');
  await field.openTab('List');
  await captureScreen('storage-list-loading');
});

test('full storage', async ({ admin, project, page, openApp, t, captureScreen }) => {
  const [parcel] = await importParcels(admin, project.id, { parcels: [{}, {}, {}] });
  const field = new FieldPage(page, t);
  await openApp(admin);
  await field.openProject(project);
  await field.openParcel(parcel!);

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  await field.nextStatusButton.click();
  await field.sheet.getByText(t('settings:errors.storageFull')).waitFor();
  await expect(field.nextStatusButton).toBeEnabled();
  await captureScreen('storage-full-sheet');

  await page.getByRole('button', { name: t('settings:banner.storageFull') }).click();
  await page.getByRole('heading', { name: t('settings:title') }).waitFor();
  await captureScreen('storage-full-settings');
});
