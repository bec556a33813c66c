import { useState } from 'react';

export type ManualRefresh = { isRefreshing: boolean; onRefresh(): void };

/** Tracks only the reloads that the user asks for, so that a background one shows no spinner. */
export function useManualRefresh(reloadData: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void reloadData().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
