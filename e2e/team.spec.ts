import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD, waitForMailedCode } from '../dev/client/accounts';
import { importParcels } from '../dev/client/projects';
import { chooseOption, openAssignment } from './support/assignment';
import { FieldPage } from './support/field';
import { expect, test } from './support/fixtures';
import { fillField, pressButton } from './support/userActions';

test("an invited operator joins, is assigned a parcel and moves the admin's dashboard", async ({
  admin,
  openApp,
  openSecondDevice,
  page,
  project,
  stack,
  t,
}) => {
  const email = `${randomUUID()}@example.com`;
  const [parcel] = await importParcels(admin, project.id, {
    parcels: [{ areaM2: 1000 }, { areaM2: 3000 }],
  });
  await openApp(admin);
  const phone = await openSecondDevice();

  await test.step('the admin invites', async () => {
    await pressButton(page, t('projects:more.team'));
    await pressButton(page, t('team:invitations.create'));
    await fillField(page, t('auth:fields.email'), email);
    await pressButton(page, t('team:invitations.send'));
    await expect(page.getByRole('button', { name: email })).toBeVisible();
  });

  await test.step('the operator signs up and enters the mailed code', async () => {
    await pressButton(phone, t('auth:signUp.title'));
    await fillField(phone, t('auth:fields.displayName'), '이준호');
    await fillField(phone, t('auth:fields.email'), email);
    await fillField(phone, t('auth:fields.password'), TEST_PASSWORD);
    await pressButton(phone, t('auth:signUp.submit'));
    await fillField(phone, t('auth:noTeam.code'), await waitForMailedCode(stack, email));
    await pressButton(phone, t('auth:noTeam.join'));
    await expect(page.getByText(t('team:invitations.emptyTitle'))).toBeVisible();
  });

  await test.step('the admin assigns a parcel and opens the dashboard', async () => {
    await pressButton(page, t('actions.back'));
    await openAssignment(page, t, project);
    await pressButton(page, t('assignment:modes.tap'));
    await page.getByTestId(`polygon-${parcel!.id}`).last().click();
    await pressButton(page, t('assignment:assign.open'));
    await chooseOption(page, '이준호');
    await pressButton(page, t('assignment:assign.confirm', { count: 1 }));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await pressButton(page, t('actions.back'));
    await new FieldPage(page, t).openTab('Dashboard');
    await expect(page.getByTestId('dashboard-progress')).toHaveText('0.0%');
  });

  const field = new FieldPage(phone, t);
  await field.openProject(project);
  await field.advanceParcel(parcel!, 'scheduled', 'started', 'completed');

  await expect(page.getByTestId('dashboard-progress')).toHaveText('25.0%');
});
