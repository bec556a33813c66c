import type { Page } from '@playwright/test';

import { addMember, createTeam, waitForMailedCode } from '../dev/client/accounts';
import { getData } from '../dev/client/apiClient';
import {
  buildStatusChange,
  createProject,
  downloadParcels,
  importParcels,
} from '../dev/client/projects';
import { FieldPage } from './support/field';
import { expect, test, type Translate } from './support/fixtures';
import { fillField, pressButton, pressRow } from './support/userActions';

async function signIn(page: Page, t: Translate, email: string, password: string): Promise<void> {
  await fillField(page, t('auth:fields.email'), email);
  await fillField(page, t('auth:fields.password'), password);
  await pressButton(page, t('auth:signIn.submit'));
}

test('acceptance 9: a member sees and reads nothing of another team', async ({
  admin,
  openApp,
  page,
  project,
  stack,
  t,
}) => {
  const [ownParcel] = await importParcels(admin, project.id, { parcels: [{}] });
  const otherAdmin = await createTeam(stack, { teamName: '부안 방제단' });
  const otherProject = await createProject(otherAdmin, { name: '부안 벼 공동방제' });
  const otherParcels = await importParcels(otherAdmin, otherProject.id, { parcels: [{}, {}] });
  const field = new FieldPage(page, t);

  // The other team uses the same phone first, so its data has been on the device.
  await openApp(otherAdmin);
  await field.openProject(otherProject);
  await field.expectStatus(otherParcels[0]!, 'received');
  await field.openTab('More');
  await pressRow(page, t('projects:more.settings'));
  await pressButton(page, t('settings:signOut.action'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings:signOut.action') })
    .click();
  await signIn(page, t, admin.email, admin.password);

  await expect(page.getByText(project.name)).toBeVisible();
  await expect(page.getByText('부안')).toHaveCount(0);
  await field.openProject(project);
  await field.expectStatus(ownParcel!, 'received');
  await expect(page.getByTestId(/^polygon-/)).toHaveCount(1);

  await expect(downloadParcels(admin, otherProject.id)).rejects.toThrow('returned 404');
  const body = [buildStatusChange(otherParcels[0]!.id, 'received', 'scheduled')];
  expect(await getData(admin.api.POST('/sync', { body }))).toMatchObject([
    { result: 'rejected', parcel: null },
  ]);
});

test('a mailed code resets the password and signs the other device out', async ({
  admin,
  openApp,
  openSecondDevice,
  page,
  t,
}) => {
  const otherDevice = await openSecondDevice(admin);
  await expect(otherDevice.getByText(t('projects:list.adminEmptyTitle'))).toBeVisible();
  await openApp();

  await fillField(page, t('auth:fields.email'), admin.email);
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await pressButton(page, t('auth:reset.sendCode'));
  await fillField(page, t('auth:reset.code'), await waitForMailedCode(admin.stack, admin.email));
  await fillField(page, t('auth:fields.newPassword'), 'new-password-2027');
  await pressButton(page, t('auth:reset.submit'));

  await expect(page.getByText(t('projects:list.adminEmptyTitle'))).toBeVisible();
  await expect(otherDevice.getByText(t('auth:signIn.sessionEnded'))).toBeVisible();
});

test('a deactivated operator is told at once and can delete the account', async ({
  admin,
  openApp,
  openSecondDevice,
  page,
  project,
  t,
}) => {
  const operator = await addMember(admin, { role: 'operator' });
  const phone = await openSecondDevice(operator);
  await new FieldPage(phone, t).openProject(project);
  await openApp(admin);

  await pressButton(page, t('projects:more.team'));
  await pressRow(page, operator.email);
  await pressButton(page, t('team:deactivation.action'));
  await pressButton(page, t('team:deactivation.confirm'));
  await expect(phone.getByText(t('auth:deactivated.title'))).toBeVisible();

  await pressRow(phone, t('auth:account.description'));
  await pressRow(phone, t('auth:account.deleteDescription'));
  await fillField(phone, t('auth:fields.password'), operator.password);
  await pressButton(phone, t('auth:account.deleteConfirm'));
  await signIn(phone, t, operator.email, operator.password);

  await expect(phone.getByText(t('auth:errors.invalidCredentials'))).toBeVisible();
  await expect(page.getByText(operator.email)).toHaveCount(0);
});
