import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/strings/getErrorMessage';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'warning' | 'error';
}

export interface ToastActions {
  showToast: (text: string, tone?: ToastMessage['tone']) => void;
  reportError: (error: unknown) => void;
  dismissToast: () => void;
}

export interface ToastState extends ToastActions {
  message: ToastMessage | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (text, tone = 'success') => set({ message: { text, tone } }),
    reportError: (error) => set({ message: { text: getErrorMessage(error), tone: 'error' } }),
    dismissToast: () => set({ message: null }),
  }));
}
