import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { addMember } from '../../dev/client/accounts';
import { importParcels } from '../../dev/client/projects';
import {
  createFailedMessage,
  createMessage,
  createQueuedMessage,
  UNSENT,
} from '../../src/testing/messageFixtures';
import type { OutgoingMessage } from '../../src/types/message';
import { expect, test } from '../support/fixtures';
import { MessagesPage } from '../support/messages';

const PAGE_URL = /\/outbox\?/;
const COUNTS = { queued: 31, sent: 4, delivered: 2760, failed: 12, cancelled: 7 };
const LONG_OWNER = '농업회사법인 주식회사 지평선친환경쌀영농조합 대표 남궁순자';
const LONG_PARCEL = {
  ownerName: LONG_OWNER,
  displayLabel: '전북특별자치도 김제시 죽산면 죽산리 산 1412-33',
  ownerPhoneMasked: '010-****-4821',
};
const SEND_AT = { sendAt: '2027-08-13T07:00:00+09:00' };
const WITHOUT_NUMBER = createFailedMessage('invalid number', {
  ...UNSENT,
  ownerName: '정만수',
  toMasked: null,
});

// The simulator and the clock cannot produce these side by side, so the responses are replaced.
const LISTS = {
  mixed: [
    WITHOUT_NUMBER,
    createQueuedMessage('outsideWindow', { ...SEND_AT, ownerName: '최영길' }),
    createMessage(),
  ],
  waiting: [
    createQueuedMessage('sendDelay'),
    createQueuedMessage('retryDelay', SEND_AT),
    createQueuedMessage('sending'),
  ],
  'no-sender': [createQueuedMessage('noSenderNumber')],
  'gateway-unreachable': [createQueuedMessage('gatewayUnreachable')],
  failures: [createFailedMessage('undelivered'), createFailedMessage('rejected')],
  'unsent-failures': [
    createFailedMessage('invalid length', UNSENT),
    createFailedMessage('expired', UNSENT),
  ],
  settled: [
    createMessage({ state: 'sent' }),
    createMessage({ state: 'cancelled', ...UNSENT }),
    createFailedMessage('rejected', { isOutdated: true }),
  ],
  'long-names': [
    createFailedMessage('invalid number', {
      ...UNSENT,
      ownerName: LONG_OWNER,
      parcel: LONG_PARCEL,
    }),
  ],
};

async function serveMessages(page: Page, list: OutgoingMessage[]) {
  const messages = list.map((message, index) => ({ ...message, id: String(index) }));
  await page.route(PAGE_URL, (route) => route.fulfill({ json: { messages, nextCursor: null } }));
  await page.route(/\/outbox\/counts/, (route) => route.fulfill({ json: COUNTS }));
}

test('templates', async ({ admin, captureScreen, openApp, page, project, t }) => {
  await importParcels(admin, project.id, { parcels: [{}] });
  const messages = new MessagesPage(page, t);
  await openApp(admin);
  await messages.openProjectScreen(project, 'templates');

  await messages.selectTemplate('completed');
  await captureScreen('messages-templates');
  await messages.bodyInput.fill(
    `${await messages.bodyInput.inputValue()} 약제가 마를 때까지 논에 들어가지 마세요.`,
  );
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await captureScreen('messages-templates-long');
  await messages.selectTemplate('received');
  await messages.bodyInput.fill('{이름}님, 접수되었습니다.');
  await captureScreen('messages-templates-invalid');
  await messages.pressButton(t('actions.back'));
  await expect(page.getByText(t('unsavedChanges.title'))).toBeVisible();
  await captureScreen('messages-templates-unsaved');
});

test('templates without a sender number or parcels', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  t,
}) => {
  const json = {
    teamName: admin.teamName,
    sampleParcel: null,
    hasSenderNumber: false,
    windowStartHour: 7,
    windowEndHour: 21,
  };
  await page.route(/\/templates\/context/, (route) => route.fulfill({ json }));
  const messages = new MessagesPage(page, t);
  await openApp(admin);
  await messages.openProjectScreen(project, 'templates');
  await messages.bodyInput.waitFor();
  await captureScreen('messages-templates-no-sender');

  await context.setOffline(true);
  await page.getByRole('switch').click();
  await messages.pressButton(t('actions.save'));
  await expect(page.getByText(t('errors.networkError'))).toBeVisible();
  await captureScreen('messages-templates-save-failed');
});

for (const screen of ['templates', 'outbox'] as const) {
  test(`${screen} without data`, async ({ admin, captureScreen, openApp, page, project, t }) => {
    const url = new RegExp(`/${screen}\\?`);
    const messages = new MessagesPage(page, t);
    const loadingCapture = new EventEmitter();
    const loadingCaptured = once(loadingCapture, 'done');
    await page.route(url, (route) => loadingCaptured.then(() => route.abort()));
    await openApp(admin);
    await messages.openProjectScreen(project, screen);
    await captureScreen(`messages-${screen}-loading`);

    loadingCapture.emit('done');
    await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
    await captureScreen(`messages-${screen}-no-connection`);

    await page.route(url, (route) => route.fulfill({ status: 502 }));
    await messages.pressButton(t('actions.retry'));
    await expect(page.getByText(t('states.errorTitle'))).toBeVisible();
    await captureScreen(`messages-${screen}-error`);
  });
}

test('empty outbox', async ({ admin, captureScreen, openApp, page, project, t }) => {
  await openApp(admin);
  await new MessagesPage(page, t).openProjectScreen(project, 'outbox');
  await expect(page.getByText(t('messages:outbox.emptyTitle'))).toBeVisible();
  await captureScreen('messages-outbox-empty');

  await page.getByRole('searchbox', { name: t('messages:outbox.search') }).fill('정만수');
  await expect(page.getByText(t('messages:outbox.noResultsTitle'))).toBeVisible();
  await captureScreen('messages-outbox-no-results');
});

test('outbox lists', async ({ admin, captureScreen, openApp, page, project, t }) => {
  const messages = new MessagesPage(page, t);
  await openApp(admin);
  for (const [name, list] of Object.entries(LISTS)) {
    await serveMessages(page, list);
    await page.reload();
    await messages.openProjectScreen(project, 'outbox');
    await messages.cards.first().waitFor();
    await captureScreen(`messages-outbox-${name}`);
  }
});

test('outbox of an operator', async ({
  admin,
  captureScreen,
  context,
  openApp,
  page,
  project,
  t,
}) => {
  const messages = new MessagesPage(page, t);
  await serveMessages(page, [createFailedMessage('delivery unknown'), WITHOUT_NUMBER]);
  await openApp(await addMember(admin, { role: 'operator' }));
  await messages.openProjectScreen(project, 'outbox');
  await messages.pressButton(t('messages:outbox.resend'));
  await captureScreen('messages-outbox-confirm-resend');

  await messages.pressButton(t('actions.cancel'));
  await context.setOffline(true);
  await expect(page.getByText(t('states.refreshFailed'))).toBeVisible();
  await captureScreen('messages-outbox-operator-offline');
});

test('owner phone sheet', async ({ admin, captureScreen, context, openApp, page, project, t }) => {
  const messages = new MessagesPage(page, t);
  await serveMessages(page, LISTS.mixed);
  await openApp(admin);
  await messages.openProjectScreen(project, 'outbox');
  await messages.pressButton(t('messages:outbox.correctAndResend'));
  await messages.phoneInput.fill('01055556666');
  await captureScreen('messages-phone');

  await messages.phoneInput.fill('0105555');
  await messages.pressButton(t('messages:phone.saveAndResend'));
  await context.setOffline(true);
  await expect(page.getByText(t('messages:phone.offline'))).toBeVisible();
  await captureScreen('messages-phone-invalid-offline');
});
