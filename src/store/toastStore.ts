import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/strings/getErrorMessage';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'warning' | 'error';
  /** A button beside the text. Pressing it also dismisses the toast. */
  action?: { label: string; onPress: () => void };
}

export interface ToastActions {
  showToast: (text: string, tone?: ToastMessage['tone'], action?: ToastMessage['action']) => void;
  reportError: (error: unknown) => void;
  dismissToast: () => void;
}

export interface ToastState extends ToastActions {
  message: ToastMessage | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (text, tone = 'success', action) => set({ message: { text, tone, action } }),
    reportError: (error) => set({ message: { text: getErrorMessage(error), tone: 'error' } }),
    dismissToast: () => set({ message: null }),
  }));
}
