import type { ToastOptions } from './toastStore';
import { useAppContext } from './useAppContext';

export function useToast(): (toast: ToastOptions) => void {
  return useAppContext().toastStore.getState().showToast;
}
