import { type ReactElement, type ReactNode, useState } from 'react';

import { type ParcelScope, ParcelScopeContext } from './useParcelScope';

type ParcelScopeProviderProps = { children: ReactNode };

/** Keeps the Map and List tabs of one project on the same parcels. */
export function ParcelScopeProvider({ children }: ParcelScopeProviderProps): ReactElement {
  const state = useState<ParcelScope>('all');
  return <ParcelScopeContext value={state}>{children}</ParcelScopeContext>;
}
