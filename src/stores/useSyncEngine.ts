import { useStore } from 'zustand';

import type { SyncEngine } from '../services/sync/syncEngine';
import { useAppContext } from './useAppContext';

export function useSyncEngine(): SyncEngine {
  const engine = useStore(useAppContext().sync.store, (state) => state.engine);
  if (!engine) throw new Error('useSyncEngine requires a signed-in member');
  return engine;
}
