import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { AppNavigation } from '@/routeTypes';
import { useRuntime } from '@/store/hooks';

const EDITOR_ROUTE_NAMES = ['WallEditor', 'BetaEditor'];

/** Removes the editors' staged video when this editor closes, unless the other one replaces it. */
export function useStagedVideoCleanup(): void {
  const navigation = useNavigation<AppNavigation>();
  const { editorStore, services, toastStore } = useRuntime();
  const path = useStore(editorStore, ({ stagedVideo }) => stagedVideo?.path);

  useEffect(() => {
    if (!path) return undefined;
    return () => {
      const isCurrent = editorStore.getState().stagedVideo?.path === path;
      const { routes } = navigation.getState();
      if (isCurrent && routes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name))) return;
      if (isCurrent) editorStore.setState({ stagedVideo: undefined });
      services.files.removePath(path).catch(toastStore.getState().reportError);
    };
  }, [navigation, editorStore, services, toastStore, path]);
}
