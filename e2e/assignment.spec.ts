import { addMember } from '../dev/client/accounts';
import { importParcels, setStatus } from '../dev/client/projects';
import { chooseOption, dragLasso, openAssignment } from './support/assignment';
import { openProjectTab } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/userActions';

test("an operator's phone gains and loses parcels as the admin assigns them", async ({
  admin,
  openApp,
  openSecondDevice,
  page,
  project,
  t,
}) => {
  const operator = await addMember(admin, { role: 'operator', displayName: '이준호' });
  const [firstParcel] = await importParcels(admin, project.id, { parcels: [{}, {}, {}] });
  const operatorPage = await openSecondDevice(operator);
  await openProjectTab(operatorPage, t, project, 'Map');
  await expect(operatorPage.getByText(t('field:states.noneAssignedTitle'))).toBeVisible();
  const operatorPolygons = operatorPage.getByTestId(/^polygon-/);
  await openApp(admin);
  await openAssignment(page, t, project);

  await pressButton(page, t('assignment:modes.lasso'));
  await dragLasso(page, 0.48, 0.3);
  await pressButton(page, t('assignment:assign.open'));
  await chooseOption(page, '이준호');
  await pressButton(page, t('assignment:assign.confirm', { count: 3 }));

  await expect(operatorPolygons).toHaveCount(3);

  await pressButton(page, t('assignment:modes.tap'));
  await page.getByTestId(`polygon-${firstParcel!.id}`).last().click();
  await pressButton(page, t('assignment:assign.open'));
  await chooseOption(page, t('assignment:assign.unassign'));
  await pressButton(page, t('assignment:assign.confirmUnassign', { count: 1 }));

  await expect(operatorPolygons).toHaveCount(2);
  await expect(page.getByText(t('assignment:unassignedCount', { count: 1 })).last()).toBeVisible();
});

test('a bulk status change sends the number of messages that it announced', async ({
  admin,
  listMessages,
  openApp,
  page,
  project,
  t,
}) => {
  const ownerPhone = '010-1006-0001';
  const parcels = await importParcels(admin, project.id, {
    parcels: [{ ownerPhone }, { ownerPhone }, { ownerPhone: '' }, {}],
  });
  await setStatus(admin, parcels.slice(3), 'completed');
  await openApp(admin);
  await openAssignment(page, t, project);
  await pressButton(page, t('assignment:modes.list'));
  await page.getByRole('checkbox', { name: t('assignment:list.selectAll', { count: 4 }) }).click();

  await pressButton(page, t('assignment:status.open'));
  await chooseOption(page, t('status.scheduled'));
  await expect(page.getByText(t('assignment:status.messageCount', { count: 2 }))).toBeVisible();
  await pressButton(page, t('assignment:status.forward.confirm', { count: 3 }));

  await expect(page.getByRole('checkbox').filter({ hasText: t('status.scheduled') })).toHaveCount(
    3,
  );
  await expect.poll(() => listMessages(ownerPhone)).toHaveLength(2);
});
