import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastOptions = {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: { label: string; onPress(): void };
  /** The distance from the bottom inset, for a screen with a panel taller than one button. */
  bottomOffset?: number;
};

export type ToastState = {
  toast: ToastOptions | null;
  showToast(toast: ToastOptions): void;
  hideToast(): void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
