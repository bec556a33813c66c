import * as Network from 'expo-network';

import type { Unsubscribe } from '../types/subscription';

/** Reports the system's connectivity flag. A true value does not prove that requests succeed. */
export type NetworkAdapter = {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

function isStateConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetworkAdapter: NetworkAdapter = {
  isConnected: async () => isStateConnected(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(isStateConnected(state)),
    );
    return () => subscription.remove();
  },
};
