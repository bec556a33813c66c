import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Account } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { createDevice, type HeadlessPhone, startPhone } from '../../dev/client/headlessPhone';
import type { SyncEngine } from '../../src/services/sync/syncEngine';

export const LINK_MODES = ['online', 'offline', 'losesResponses', 'duplicatesRequests'] as const;

type LinkMode = (typeof LINK_MODES)[number];

const sendRequest = axios.getAdapter('http');

/** The app's real sync engine, talking to the real server over a link that the test controls. */
export class SimulatedPhone {
  readonly device = createDevice();
  /** The ids of every status change that was shown to the member as made. */
  readonly savedChangeIds = new Set<string>();
  linkMode: LinkMode = 'online';
  private readonly syncRequests: InternalAxiosRequestConfig[] = [];
  private phone!: HeadlessPhone;
  private processId = 0;

  constructor(
    readonly account: Account,
    private readonly apiUrl: string,
    private readonly projectId: string,
  ) {}

  get engine(): SyncEngine {
    return this.phone.engine;
  }

  get parcels() {
    return this.engine.data.getProjectParcels(this.projectId).store.getState();
  }

  get actions() {
    return this.engine.createActions(this.projectId);
  }

  async signIn(clockOffsetMs: number): Promise<void> {
    const { api, email, password } = this.account;
    this.device.clock.now = () => Date.now() + clockOffsetMs;
    await this.startProcess(await getData(api.POST('/auth/login', { body: { email, password } })));
    await this.engine.syncAll();
  }

  stop(): void {
    this.processId += 1;
    this.phone.stop();
  }

  /** Kills the app, possibly in the middle of a request, and starts it again. */
  async restart(): Promise<void> {
    this.stop();
    await this.startProcess();
  }

  /** Delivers an earlier sync request again, as a late retransmission would. */
  async replayRequest(requestIndex: number): Promise<void> {
    const config = this.syncRequests[requestIndex % this.syncRequests.length];
    if (config) await sendRequest(config);
  }

  private async startProcess(newSession?: Parameters<typeof startPhone>[0]['newSession']) {
    const { apiUrl, device, processId } = this;
    const send = async (config: InternalAxiosRequestConfig) => {
      const response = await this.transmitRequest({ ...config, proxy: false });
      return processId === this.processId ? response : new Promise<never>(() => undefined);
    };
    this.phone = await startPhone({ device, apiUrl, http: { send }, newSession });
    this.engine.data.queue.store.subscribe(({ pendingEntries }) => {
      for (const { item } of pendingEntries) {
        if (item.kind === 'statusChange') this.savedChangeIds.add(item.id);
      }
    });
    this.engine.observeProject(this.projectId);
    await this.engine.data.getProjectParcels(this.projectId).load();
  }

  private async transmitRequest(config: InternalAxiosRequestConfig) {
    const { linkMode } = this;
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (linkMode === 'offline') throw networkError;
    const isSync = config.url === '/sync';
    if (isSync) this.syncRequests.push(config);
    const duplicate = isSync && linkMode === 'duplicatesRequests' && sendRequest(config);
    const [response] = await Promise.all([sendRequest(config), duplicate]);
    if (linkMode === 'losesResponses') throw networkError;
    return response;
  }
}
