import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkAdapter } from '../adapters/network';
import type { Unsubscribe } from '../types/subscription';

export type NetworkStore = StoreApi<{ isConnected: boolean }>;

export function createNetworkStore(): NetworkStore {
  return createStore<{ isConnected: boolean }>(() => ({ isConnected: true }));
}

export function trackNetwork(store: NetworkStore, network: NetworkAdapter): Unsubscribe {
  const setConnected = (isConnected: boolean): void => store.setState({ isConnected });
  network.isConnected().then(setConnected, () => setConnected(true));
  return network.subscribe(setConnected);
}
