import path from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTeam, type Account } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { createProject } from '../../dev/client/projects';
import type { ReceivedMessage } from '../../dev/smsc/startSmsc';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import { readInbox } from '../../dev/stack/inbox';
import type { StackAddress } from '../../dev/stack/stack';
import { createI18n } from '../../src/i18n/createI18n';
import type { ko } from '../../src/i18n/ko';
import { SESSION_KEY } from '../../src/services/session/sessionStorage';
import type { Project } from '../../src/types/project';
import { captureStableScreen } from './screenshots';

export type Translate = TFunction<['common', ...(keyof typeof ko)[]]>;

type Fixtures = {
  stack: StackAddress;
  /** The admin of a new team. */
  admin: Account;
  /** A project of that team, without parcels. */
  project: Project;
  /** Translates into the browser's language: t('auth:title'). */
  t: Translate;
  /** Opens the app on `page`, signed in as account, or signed out without one. */
  openApp(account?: Account): Promise<void>;
  /** Opens the app on another device, which uses the second API process. */
  openSecondDevice(account?: Account): Promise<Page>;
  /** Returns the messages that the SMS simulator has received for a number, in any spelling. */
  listMessages(phone: string): ReceivedMessage[];
  /** Writes screenshots/<Playwright project>/<name>.png. */
  captureScreen(name: string, page?: Page): Promise<void>;
  /** Uncaught exceptions of every device. A test fails unless this is empty at its end. */
  pageErrors: Error[];
};

const SUBSCRIBER_DIGIT_COUNT = 8;

async function loadPreview(page: Page, apiUrl: string, account?: Account): Promise<void> {
  const previewUrl = process.env.E2E_PREVIEW_URL;
  if (account) {
    // Each device has its own session, because refresh tokens rotate.
    const body = { email: account.email, password: account.password };
    const { refreshToken, member } = await getData(account.api.POST('/auth/login', { body }));
    // Any static file gives access to the origin's storage before the app starts.
    await page.goto(`${previewUrl}/metadata.json`);
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      SESSION_KEY,
      JSON.stringify({ refreshToken, member }),
    ] as const);
  }
  await page.goto(`${previewUrl}/?apiUrl=${apiUrl}`);
}

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (webError) => errors.push(webError.error()));
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK!)),
  admin: async ({ stack }, provide) => provide(await createTeam(stack)),
  project: async ({ admin }, provide) => provide(await createProject(admin)),
  t: ({ locale }, provide) => provide(createI18n(locale === 'ko-KR' ? 'ko' : 'en').t as Translate),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page, stack }, provide) =>
    provide((account) => loadPreview(page, stack.apiUrls[0], account)),

  async openSecondDevice({ browser, stack, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      await loadPreview(page, stack.apiUrls[1]!, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  listMessages: ({ stack }, provide) =>
    provide((phone) => {
      const digits = phone.replace(/\D/g, '').slice(-SUBSCRIBER_DIGIT_COUNT);
      return readInbox(stack.directory, 'messages').filter(({ to }) => to.endsWith(digits));
    }),

  captureScreen: ({ page: firstPage }, provide, { project }) =>
    provide(async (name, page = firstPage) => {
      await captureStableScreen(
        page,
        path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      );
    }),
});

export { expect };
