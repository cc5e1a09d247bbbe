import Ionicons from '@expo/vector-icons/Ionicons';
import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { type AppRuntime, startRuntime } from '@/store/appRuntime';
import { fonts } from '@/theme';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.regular]: Assistant_400Regular,
  [fonts.semiBold]: Assistant_600SemiBold,
  [fonts.bold]: Assistant_700Bold,
};

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: AppRuntime };

export function useStartup(services: AppServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    // In sequence: both load the bold font, and at first launch each would write its cache file.
    loadAsync(FONT_ASSETS)
      .then(() => startRuntime(services))
      .then(
        (runtime) => setStartup({ status: 'ready', runtime }),
        (error: unknown) => setStartup({ status: 'failed', error }),
      );
  }, [services, startup]);

  // The system may end a background app without notice, so debounced edits are written first.
  useEffect(() => {
    if (startup.status !== 'ready') return undefined;
    const { flushEdits } = startup.runtime.openClimbStore.getState();
    const subscription = AppState.addEventListener('change', () => void flushEdits());
    return () => {
      subscription.remove();
      void flushEdits();
    };
  }, [startup]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
