import { createContext, useContext } from 'react';

/** Which parcels an admin sees. Other roles have only what the server gives them. */
export type ParcelScope = 'mine' | 'all';

type ParcelScopeState = [scope: ParcelScope, setScope: (scope: ParcelScope) => void];

export const ParcelScopeContext = createContext<ParcelScopeState | null>(null);

export function useParcelScope(): ParcelScopeState {
  const state = useContext(ParcelScopeContext);
  if (!state) throw new Error('useParcelScope requires a ParcelScopeProvider ancestor');
  return state;
}
