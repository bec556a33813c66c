import { addMember, createTeam, signUp } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { expect, test } from '../support/fixtures';
import { fillField, pressButton, pressRow } from '../support/userActions';

test('sign-in and sign-up', async ({ captureScreen, context, openApp, page, t }) => {
  await openApp();
  await expect(page.getByText(t('auth:signIn.tagline'))).toBeVisible();
  await captureScreen('auth-sign-in');

  await fillField(page, t('auth:fields.email'), 'unknown@example.com');
  await fillField(page, t('auth:fields.password'), 'wrong-2027');
  await pressButton(page, t('auth:signIn.submit'));
  await expect(page.getByText(t('auth:errors.invalidCredentials'))).toBeVisible();
  await captureScreen('auth-sign-in-refused');

  await pressButton(page, t('auth:signUp.title'));
  await fillField(page, t('auth:fields.password'), 'paddy1');
  await pressButton(page, t('auth:signUp.submit'));
  await expect(page.getByText(t('auth:validation.name'))).toBeVisible();
  await captureScreen('auth-sign-up-invalid');

  await fillField(page, t('auth:fields.displayName'), '이준호');
  await fillField(page, t('auth:fields.email'), 'junho@example.com');
  await fillField(page, t('auth:fields.password'), 'paddyrice2027');
  await captureScreen('auth-sign-up');

  await context.setOffline(true);
  await pressButton(page, t('auth:signUp.submit'));
  await expect(page.getByText(t('errors.networkError'))).toBeVisible();
  await captureScreen('auth-sign-up-offline');
});

test('password reset', async ({ admin, captureScreen, openApp, page, t }) => {
  await openApp();
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await fillField(page, t('auth:fields.email'), admin.email);
  await captureScreen('auth-reset-email');

  await pressButton(page, t('auth:reset.sendCode'));
  await fillField(page, t('auth:reset.code'), 'ABCD-2345');
  await fillField(page, t('auth:fields.newPassword'), 'paddyrice2027');
  await pressButton(page, t('auth:reset.submit'));
  await expect(page.getByText(t('auth:errors.invalidCode'))).toBeVisible();
  await captureScreen('auth-reset-wrong-code');
});

test('without a team', async ({ captureScreen, openApp, page, stack, t }) => {
  await openApp(await signUp(stack));
  await expect(page.getByText(t('auth:noTeam.title'))).toBeVisible();
  await captureScreen('auth-no-team');

  await fillField(page, t('auth:noTeam.code'), 'ABCD-2345');
  await pressButton(page, t('auth:noTeam.join'));
  await expect(page.getByText(t('auth:errors.invalidCode'))).toBeVisible();
  await captureScreen('auth-no-team-wrong-code');

  await pressRow(page, t('auth:createTeam.title'));
  await expect(page.getByText(t('auth:createTeam.heading'))).toBeVisible();
  await captureScreen('auth-create-team');
});

test('deactivated member', async ({ admin, captureScreen, openApp, page, t }) => {
  const operator = await addMember(admin, { role: 'operator' });
  const params = { path: { member_id: operator.uid } };
  await getData(admin.api.POST('/members/{member_id}/deactivate', { params, body: {} }));
  await openApp(operator);
  await expect(page.getByText(t('auth:deactivated.title'))).toBeVisible();
  await captureScreen('auth-deactivated');

  await pressRow(page, t('auth:account.description'));
  await captureScreen('auth-account');

  await pressRow(page, t('auth:account.deleteDescription'));
  await captureScreen('auth-account-delete');
});

test('last admin with long names', async ({ captureScreen, openApp, page, stack, t }) => {
  const admin = await createTeam(stack, {
    displayName: '죽산면 공동방제 추진위원회 사무국장 남궁도현',
    teamName: '전북특별자치도 김제시 서부권 청년농업인 드론 공동방제 영농조합법인',
  });
  await addMember(admin, { role: 'operator' });
  await openApp(admin);
  await pressButton(page, t('projects:more.settings'));
  await pressRow(page, admin.email);
  await captureScreen('auth-account-long-names');

  await pressRow(page, t('auth:account.leaveDescription'));
  await pressButton(page, t('auth:account.leaveConfirm'));
  await expect(page.getByText(t('auth:account.lastAdmin'))).toBeVisible();
  await captureScreen('auth-account-leave-refused');
});
