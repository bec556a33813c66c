import { randomUUID } from 'node:crypto';

import { getData } from '../dev/client/apiClient';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new admin creates a team and a project, listed at 0.0%', async ({
  openApp,
  page,
  t,
}) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (name: string, value: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(value);
  await openApp();

  await pressButton(t('auth:signUp.title'));
  await fillField(t('auth:fields.displayName'), '김도현');
  await fillField(t('auth:fields.email'), `${randomUUID()}@example.com`);
  await fillField(t('auth:fields.password'), 'paddy-field-2027');
  await pressButton(t('auth:signUp.submit'));

  await page.getByRole('button', { name: t('auth:createTeam.title') }).click();
  await fillField(t('auth:createTeam.name'), '김제 드론방제단');
  await pressButton(t('auth:createTeam.submit'));
  await expect(page.getByText(t('projects:list.adminEmptyTitle'))).toBeVisible();

  await pressButton(t('projects:list.newProject'));
  await fillField(t('projects:setup.name'), '죽산면 벼 1차 공동방제');
  await pressButton(t('projects:setup.create'));
  await expect(
    page.getByRole('heading', { name: t('projects:more.import'), exact: true }),
  ).toBeVisible();
  await pressButton(t('actions.back'));

  await expect(page.getByRole('button', { name: '%' })).toHaveText([/^죽산면 벼 1차 공동방제/]);
  await expect(page.getByText('0.0%', { exact: true })).toBeVisible();
});

test('an admin renames a project and deletes it while another device has it open', async ({
  admin,
  project,
  openApp,
  openSecondDevice,
  page,
  t,
}) => {
  await openApp(admin);
  const secondPage = await openSecondDevice(admin);
  await secondPage.getByRole('button', { name: project.name }).click();
  await page.getByRole('button', { name: project.name }).click();
  await page.getByRole('tab', { name: t('tabs.More') }).click();

  await page.getByRole('button', { name: t('projects:setup.editTitle') }).click();
  await page.getByRole('textbox', { name: t('projects:setup.name') }).fill('부량면 논콩 방제');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await expect(secondPage.getByRole('heading', { name: '부량면 논콩 방제' })).toBeVisible();

  await page.getByRole('button', { name: t('projects:setup.editTitle') }).click();
  await page.getByRole('button', { name: t('projects:deletion.action') }).click();
  await page.getByRole('button', { name: t('projects:deletion.confirm') }).click();

  await expect(page.getByText(t('projects:list.adminEmptyTitle'))).toBeVisible();
  await expect(secondPage.getByText(t('projects:unavailable.title'))).toBeVisible();
  expect(await getData(admin.api.GET('/projects'))).toEqual([]);
});
