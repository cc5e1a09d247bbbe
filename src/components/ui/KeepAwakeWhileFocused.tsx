import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** `useKeepAwake` lasts while mounted, and a covered screen stays mounted. */
export function KeepAwakeWhileFocused(): ReactElement | null {
  return useIsFocused() ? <KeepAwake /> : null;
}
