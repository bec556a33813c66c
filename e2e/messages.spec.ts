import { createProject, importParcels, setStatus } from '../dev/client/projects';
import { FieldPage } from './support/field';
import { expect, test } from './support/fixtures';
import { MessagesPage } from './support/messages';

test("acceptance 5: editing project A's template leaves project B's wording", async ({
  admin,
  listMessages,
  openApp,
  page,
  t,
}) => {
  const projectA = await createProject(admin, { name: 'A 사업' });
  const projectB = await createProject(admin, { name: 'B 사업' });
  const parcelsA = await importParcels(admin, projectA.id, {
    parcels: [{ ownerPhone: '010-1005-0001' }],
  });
  const parcelsB = await importParcels(admin, projectB.id, {
    parcels: [{ ownerPhone: '010-1005-0002' }],
  });
  const messages = new MessagesPage(page, t);
  await openApp(admin);

  await messages.openProjectScreen(projectA, 'templates');
  await messages.selectTemplate('completed');
  await messages.bodyInput.fill('님, 방제 끝');
  await messages.bodyInput.press('Home');
  await messages.pressButton(
    t('messages:templates.insertPlaceholder', { name: t('messages:templates.placeholders.owner') }),
  );
  await page.keyboard.type(' ');
  await expect(page.getByText('박순자 님, 방제 끝')).toBeVisible();
  await messages.pressButton(t('actions.save'));
  await expect(page.getByText(t('messages:templates.saved'))).toBeVisible();
  await setStatus(admin, [...parcelsA, ...parcelsB], 'completed');

  await expect
    .poll(() => listMessages('010-1005-0001'))
    .toMatchObject([{ body: '박순자 님, 방제 끝' }]);
  await expect
    .poll(() => listMessages('010-1005-0002'))
    .toMatchObject([{ body: expect.stringMatching(/박순자님, .* 방제를 .*에 마쳤습니다\.$/) }]);
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('acceptance 12: a parcel without a phone advances, and its text fails with "invalid number"', async ({
    admin,
    openApp,
    page,
    project,
    t,
  }) => {
    const [parcel] = await importParcels(admin, project.id, { parcels: [{ ownerPhone: '' }] });
    const field = new FieldPage(page, t);
    const messages = new MessagesPage(page, t);
    await openApp(admin);

    await field.openProject(project);
    await field.advanceParcel(parcel!, 'scheduled');
    await messages.openScreen('outbox');

    await expect(messages.cards).toHaveText([/Failed.*invalid number/]);
  });
});

test('an admin corrects a number and the failed message is delivered to it', async ({
  admin,
  listMessages,
  openApp,
  page,
  project,
  t,
}) => {
  const parcels = await importParcels(admin, project.id, { parcels: [{ ownerPhone: '' }] });
  await setStatus(admin, parcels, 'scheduled');
  const messages = new MessagesPage(page, t);
  await openApp(admin);

  await messages.openProjectScreen(project, 'outbox');
  await messages.pressButton(t('messages:outbox.correctAndResend'));
  await messages.phoneInput.pressSequentially('01010050003');
  await messages.pressButton(t('messages:phone.saveAndResend'));

  await expect(messages.cards).toContainText(t('messages:outbox.states.delivered'));
  await expect(messages.cards).toContainText('010-****-0003');
  expect(listMessages('010-1005-0003')).toHaveLength(1);
});

test('the Outbox pages to its oldest message and searches', async ({
  admin,
  openApp,
  page,
  project,
  t,
}) => {
  const rows = Array.from({ length: 70 }, () => ({ ownerPhone: '' }));
  await setStatus(admin, await importParcels(admin, project.id, { parcels: rows }), 'scheduled');
  const messages = new MessagesPage(page, t);
  await openApp(admin);
  await messages.openProjectScreen(project, 'outbox');

  await messages.cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(messages.cards.filter({ hasText: '412-1 방제' })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await page.getByRole('searchbox', { name: t('messages:outbox.search') }).fill('412-42');

  await expect(messages.cards).toHaveText([/^박순자 · 죽산리 412-42/]);
});
