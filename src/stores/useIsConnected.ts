import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

export function useIsConnected(): boolean {
  return useStore(useAppContext().networkStore, (state) => state.isConnected);
}
