import { type AppContext, createAppContext } from '../stores/createAppContext';
import { startAppContext } from '../stores/startAppContext';
import type { AppConfig } from '../types/config';
import type { Member, Session } from '../types/session';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';

export type TestApp = { context: AppContext; adapters: FakeAdapters; stop(): void };

export type TestAppOptions = {
  adapters?: FakeAdapters;
  /** Overrides for the admin who signs in; null leaves the stored session, if any, in use. */
  member?: Partial<Member> | null;
};

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'https://api.skydure.test',
  sentryDsn: '',
  kakao: {
    appKey: 'kakao-app-key',
    androidKeyHash: 'android-key-hash',
    applicationId: 'kr.skydure.app',
    appVersion: '1.0.0',
  },
};

const runningApps = new Set<TestApp>();

afterEach(() => runningApps.forEach((app) => app.stop()));

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    uid: '1',
    email: 'dohyun@example.com',
    displayName: '김도현',
    teamId: '10',
    teamName: '김제 드론방제단',
    role: 'admin',
    workTeamId: null,
    active: true,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    member: createMember(),
    ...overrides,
  };
}

/** Starts the app without its UI. It is stopped after the test. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { adapters = createFakeAdapters(), member = {} } = options;
  const context = createAppContext(adapters, TEST_CONFIG);
  // An infinite cache time leaves no garbage collection timer behind the test.
  const { queries, mutations } = context.queryClient.getDefaultOptions();
  context.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  const stopContext = startAppContext(context);
  const app: TestApp = {
    context,
    adapters,
    stop() {
      stopContext();
      runningApps.delete(app);
    },
  };
  runningApps.add(app);

  await Promise.all([context.session.restore(), context.preferencesStore.getState().restore()]);
  if (member) await context.session.signIn(createSession({ member: createMember(member) }));
  return app;
}
