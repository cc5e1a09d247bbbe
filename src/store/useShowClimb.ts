import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AppNavigation } from '@/routeTypes';

import { useRuntime } from './hooks';

type ShowClimb = (climbId: string, topScreen?: 'WallEditor') => Promise<void>;

/** Returns a function that opens a stored climb and puts Climb Detail directly above the list. */
export function useShowClimb(): ShowClimb {
  const navigation = useNavigation<AppNavigation>();
  const { openClimbStore, editorStore } = useRuntime();

  return useCallback(
    async (climbId, topScreen) => {
      await openClimbStore.getState().openClimb(climbId);
      editorStore.setState({}, true);
      // Keeping the list's key keeps its scroll position and search text.
      const { key } = navigation.getState().routes[0];
      const routes = [{ key, name: 'ClimbList' } as const, { name: 'ClimbDetail' } as const];
      navigation.reset({ routes: topScreen ? [...routes, { name: topScreen }] : routes });
    },
    [navigation, openClimbStore, editorStore],
  );
}
