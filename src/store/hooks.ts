import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';

import type { AppRuntime } from './appRuntime';
import type { OpenClimbActions } from './openClimbStore';
import type { Settings } from './settingsStore';
import type { ToastActions } from './toastStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useToast(): ToastActions {
  return useRuntime().toastStore.getState();
}

/**
 * The open climb. Await `openClimb` before navigating to a screen that calls this. A covered
 * screen stays mounted, so edits render it only while it has the focus.
 */
export function useOpenClimb(): Climb {
  const { openClimbStore } = useRuntime();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = openClimbStore.subscribe(() => navigation.isFocused() && onChange());
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, openClimbStore],
  );
  const climb = useSyncExternalStore(subscribe, () => openClimbStore.getState().history?.climb);
  if (!climb) throw new Error('useOpenClimb was called before openClimb');
  return climb;
}

export function useClimbActions(): OpenClimbActions {
  return useRuntime().openClimbStore.getState();
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[name]);
  return [value, (nextValue) => settingsStore.setState({ [name]: nextValue })];
}
