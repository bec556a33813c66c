import type { Member, Session } from '../../types/session';
import type { Directory } from '../../types/sync';
import { createFakeAdapters, type FakeAdapters } from '../createFakeAdapters';
import { createMember, createTestApp } from '../createTestApp';
import { createErrorResponse, type FakeRequest, type FakeResponse } from '../fakeHttp';
import { FakeDatabase, type FakeMember } from './fakeDatabase';

type RouteHandler = (request: FakeRequest, member: FakeMember) => FakeResponse;

type StartAppOptions = { member?: Partial<Member>; adapters?: FakeAdapters };

/**
 * An in-memory server for one team, shared by any number of simulated phones. A route given to
 * `adapters.http.on` overrides it for that phone, and can still call `handleRequest`.
 */
export class FakeServer extends FakeDatabase {
  readonly members = new Map<string, FakeMember>();
  readonly workTeams: Directory['workTeams'] = [];
  readonly memberUidsByAccessToken = new Map<string, string>();
  readonly memberUidsByRefreshToken = new Map<string, string>();
  private tokenCount = 0;

  private readonly routes: Record<string, RouteHandler> = {
    'GET /me': (_request, member) => ({ body: member }),
    'GET /projects': () => ({ body: this.listProjects() }),
    'GET /directory': () => {
      const members = [...this.members.values()];
      const names = members.map(({ uid, displayName }) => ({ uid, displayName }));
      return { body: { members: names, workTeams: this.workTeams } };
    },
    'GET /projects/:id/parcels': ({ path, params }, member) => {
      const projectId = path.split('/')[2] ?? '';
      if (!this.projects.has(projectId)) return createErrorResponse(404, 'notFound');
      return { body: this.getParcelPage(member, projectId, params.since as string | undefined) };
    },
    'POST /sync': ({ body }, member) =>
      member.role === 'collaborator'
        ? createErrorResponse(403, 'forbidden')
        : { body: this.applyItems(member, body) },
  };

  /** Adds or replaces a route for every phone. `:id` stands for a numeric path segment. */
  addRoute(route: string, handler: RouteHandler) {
    this.routes[route] = handler;
  }

  addMember(overrides: Partial<FakeMember> = {}) {
    const member = { ...createMember(), ...this.members.get(overrides.uid ?? '1'), ...overrides };
    this.members.set(member.uid, member);
    return member;
  }

  createSession(overrides: Partial<Member> = {}): Session {
    const member = this.addMember(overrides);
    this.tokenCount += 1;
    const [accessToken, refreshToken] = [`access-${this.tokenCount}`, `refresh-${this.tokenCount}`];
    this.memberUidsByAccessToken.set(accessToken, member.uid);
    this.memberUidsByRefreshToken.set(refreshToken, member.uid);
    return { accessToken, refreshToken, member };
  }

  handleRequest = (request: FakeRequest): FakeResponse => {
    if (request.path === '/auth/refresh') {
      const uid = this.memberUidsByRefreshToken.get(request.body.refreshToken);
      if (!uid) return createErrorResponse(401, 'invalidRefreshToken');
      return { body: this.createSession({ uid }) };
    }
    const handler = this.routes[`${request.method} ${request.path.replace(/\/\d+/g, '/:id')}`];
    if (!handler) return createErrorResponse(404, 'notFound');
    const uid = this.memberUidsByAccessToken.get(request.accessToken ?? '');
    const member = this.members.get(uid ?? '');
    return member ? handler(request, member) : createErrorResponse(401, 'unauthorized');
  };

  /** Starts a phone, signs it in (by default as admin "1") and waits for its first sync. */
  async startApp({ member, adapters = createFakeAdapters() }: StartAppOptions = {}) {
    adapters.http.fallbackHandler = async (request) =>
      (await adapters.network.isConnected()) ? this.handleRequest(request) : 'networkError';
    const app = await createTestApp({ adapters, member: null });
    await app.context.session.signIn(this.createSession(member));
    await flushPromises();
    return app;
  }
}

const { setImmediate: setRealImmediate } = jest.requireActual<typeof import('timers')>('timers');

/** Resolves once all work that waits for no timer has finished. The fakes use only promises. */
export function flushPromises() {
  return new Promise<void>((resolve) => setRealImmediate(resolve));
}
