import { randomInt } from 'node:crypto';

import { type Account, addMember, createWorkTeam } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { assignParcels, importParcels } from '../../dev/client/projects';
import { expect, test } from '../support/fixtures';
import { fillField, pressButton, pressRow } from '../support/userActions';

const LONG_NAME = '죽산농업협동조합 영농자재센터 농약판매 담당 남궁순자';
const OPERATOR_NAMES = ['이준호', '박서연', '최민재', '정하늘', '강태우', '윤지수', '한동훈'];

async function addOperators(admin: Account): Promise<Account[]> {
  const workTeams = [await createWorkTeam(admin, '1팀'), await createWorkTeam(admin, '2팀')];
  await createWorkTeam(admin, '부량면·성덕면 긴급 방제 지원팀');
  return Promise.all(
    OPERATOR_NAMES.map((displayName, index) =>
      addMember(admin, { role: 'operator', displayName, workTeamId: workTeams[index % 2]!.id }),
    ),
  );
}

test('members', async ({ admin, captureScreen, context, openApp, page, project, t }) => {
  const operators = await addOperators(admin);
  await addMember(admin, {
    role: 'collaborator',
    displayName: LONG_NAME,
    projectIds: [project.id],
  });
  const parcels = await importParcels(admin, project.id, { parcels: 19 });
  await assignParcels(admin, project.id, parcels, { assignee: operators[0]!.uid });
  await openApp(admin);
  await pressButton(page, t('projects:more.team'));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen('team-members');

  await fillField(page, t('team:members.search'), '없는 이름');
  await captureScreen('team-members-no-results');
  await pressButton(page, t('actions.clear'));

  await pressRow(page, LONG_NAME);
  await captureScreen('team-collaborator');
  await pressButton(page, t('actions.close'));

  await pressRow(page, '이준호');
  await captureScreen('team-operator');
  await pressButton(page, t('team:deactivation.action'));
  await expect(page.getByText(t('team:deactivation.openParcels', { count: 19 }))).toBeVisible();
  await captureScreen('team-deactivation');
  await pressRow(page, t('team:deactivation.target'));
  await captureScreen('team-deactivation-targets');
  await page.getByRole('radio', { name: '박서연' }).click();
  await pressButton(page, t('team:deactivation.confirm'));
  await expect(page.getByRole('heading', { name: t('team:members.deactivated') })).toBeVisible();
  await pressRow(page, '이준호');
  await captureScreen('team-deactivated-member');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('team:sections.workTeams'));
  await captureScreen('team-work-teams');
  await pressRow(page, '2팀');
  await captureScreen('team-work-team');
  await pressButton(page, t('team:workTeams.delete'));
  await captureScreen('team-work-team-deletion');

  await context.setOffline(true);
  await pressButton(page, t('actions.delete'));
  await expect(page.getByText(t('errors.networkError'))).toBeVisible();
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, t('actions.close'));
  await expect(page.getByText(t('states.refreshFailed'))).toBeVisible();
  await captureScreen('team-offline');
});

test('invitations', async ({ admin, captureScreen, openApp, page, t }) => {
  await openApp(admin);
  await pressButton(page, t('projects:more.team'));
  await expect(page.getByText(t('team:members.aloneHint'))).toBeVisible();
  await captureScreen('team-alone');
  await pressButton(page, t('team:sections.workTeams'));
  await captureScreen('team-work-teams-empty');
  await pressButton(page, t('team:sections.invitations'));
  await captureScreen('team-invitations-empty');

  const email = `junho${randomInt(1000)}@example.com`;
  const longEmail = `juksan.agricultural.cooperative.${email}`;
  await createWorkTeam(admin, '1팀');
  await getData(
    admin.api.POST('/invitations', { body: { email: longEmail, role: 'collaborator' } }),
  );
  await pressButton(page, t('team:invitations.create'));
  await fillField(page, t('auth:fields.email'), email);
  await pressButton(page, '1팀');
  await captureScreen('team-invite');

  await pressButton(page, t('team:invitations.send'));
  await expect(page.getByText(t('team:invitations.states.waiting'), { exact: true })).toHaveCount(
    2,
  );
  await captureScreen('team-invitations');
  await pressRow(page, longEmail);
  await captureScreen('team-invitation');
});

test('without data', async ({ admin, captureScreen, openApp, page, stack, t }) => {
  const membersUrl = `${stack.apiUrls[0]}/members`;
  await page.route(membersUrl, () => undefined);
  await openApp(admin);
  await pressButton(page, t('projects:more.team'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('team-loading');

  await page.route(membersUrl, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await pressButton(page, t('projects:more.team'));
  await expect(page.getByText(t('states.errorTitle'))).toBeVisible();
  await captureScreen('team-error');

  await page.route(membersUrl, (route) => route.abort());
  await pressButton(page, t('actions.retry'));
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('team-no-connection');
});
