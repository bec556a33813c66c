import type { SyncEngine } from '../../services/sync/syncEngine';
import type { ParcelStatus } from '../../types/parcel';
import type { Member } from '../../types/session';
import type { FakeAdapters } from '../createFakeAdapters';
import { createTestApp, type TestApp } from '../createTestApp';
import { FakeServer, flushPromises } from './fakeServer';

export const PROJECT_ID = '100';
export const OPERATOR = { uid: '2', role: 'operator', workTeamId: '20' } as const;
export const OTHER_OPERATOR = { uid: '3', role: 'operator', workTeamId: '20' } as const;

/** A server with one project, whose parcels are assigned to the work team of both operators. */
export function createFieldServer(parcelCount = 3, status: ParcelStatus = 'received') {
  const server = new FakeServer();
  server.addProject();
  for (let index = 0; index < parcelCount; index += 1) {
    server.addParcel({ assignedTeam: OPERATOR.workTeamId, status });
  }
  return server;
}

/** Drives one app's data layer without its UI, with the project open. */
export class TestPhone {
  constructor(public app: TestApp) {}

  static async start(server: FakeServer, member: Partial<Member> = OPERATOR, adapters?: FakeAdapters) {
    const phone = new TestPhone(await server.startApp({ member, adapters }));
    await phone.openProject();
    return phone;
  }

  get adapters() {
    return this.app.adapters;
  }

  get engine() {
    return this.app.context.sync.store.getState().engine as SyncEngine;
  }

  get actions() {
    return this.engine.createActions(PROJECT_ID);
  }

  get parcels() {
    return this.engine.data.getProjectParcels(PROJECT_ID).store.getState();
  }

  get projects() {
    return this.engine.data.projectList.store.getState().projects;
  }

  get queue() {
    return this.engine.data.queue.store.getState();
  }

  get status() {
    return this.engine.data.statusStore.getState();
  }

  listStorageKeys(prefix: string) {
    return [...this.adapters.storage.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  async openProject(projectId = PROJECT_ID) {
    const closeProject = this.engine.observeProject(projectId);
    await flushPromises();
    return closeProject;
  }

  async setConnected(isConnected: boolean) {
    this.adapters.network.setConnected(isConnected);
    await flushPromises();
  }

  async syncNow() {
    await this.engine.syncAll();
    await flushPromises();
  }

  async advanceStatus(parcelId: string) {
    const from = this.parcels.getParcel(parcelId)?.status ?? 'received';
    const result = await this.actions.advanceStatus(parcelId, from);
    await flushPromises();
    return result;
  }

  async undoLastChange(parcelId: string) {
    const event = this.parcels.getParcel(parcelId)?.history.findLast(({ undone }) => !undone);
    const result = await this.actions.undoChange(parcelId, event?.id ?? '');
    await flushPromises();
    return result;
  }

  /** Ends the process and starts a new one on the same storage. */
  async restart() {
    this.app.stop();
    this.app = await createTestApp({ adapters: this.adapters, member: null });
    await this.openProject();
  }
}
