import { importParcels, setStatus } from '../dev/client/projects';
import { openProjectTab } from './support/dashboard';
import { FieldPage } from './support/field';
import { expect, test } from './support/fixtures';

test('acceptance 7: progress follows the area, live on another device', async ({
  admin,
  openApp,
  openSecondDevice,
  page: fieldPage,
  project,
  t,
}) => {
  const parcels = await importParcels(admin, project.id, {
    parcels: [{ areaM2: 1000 }, { areaM2: 2000 }, { areaM2: 3000 }],
  });
  await setStatus(admin, parcels.slice(0, 2), 'completed');
  const page = await openSecondDevice(admin);
  await openProjectTab(page, t, project, 'Dashboard');
  await expect(page.getByTestId('dashboard-progress')).toHaveText('50.0%');
  await expect(page.getByText(t('dashboard:live'))).toBeVisible();

  await openApp(admin);
  const field = new FieldPage(fieldPage, t);
  await field.openProject(project);
  await field.advanceParcel(parcels[2]!, 'scheduled', 'started', 'completed');

  await expect(page.getByTestId('dashboard-progress')).toHaveText('100.0%');
});

test('acceptance 8: one open square metre keeps the progress at 99.9%', async ({
  admin,
  openApp,
  page,
  project,
  t,
}) => {
  const parcels = await importParcels(admin, project.id, {
    parcels: [{ areaM2: 1 }, { areaM2: 3333 }, { areaM2: 3333 }, { areaM2: 3333 }],
  });
  await setStatus(admin, parcels.slice(1), 'completed');

  await openApp(admin);
  await openProjectTab(page, t, project, 'Dashboard');

  await expect(page.getByTestId('dashboard-received')).toContainText('1필지');
  await expect(page.getByTestId('dashboard-progress')).toHaveText('99.9%');
});
