import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AppNavigation } from '@/routeTypes';
import { PICKER_OUTPUT_DIRECTORY } from '@/storage/mediaFiles';
import { useServices, useToast } from '@/store/hooks';

import { hasDraft } from '../services/climbDraft';

/** Reopens New Climb at startup if the app was destroyed while that form's photo was picked. */
export function InterruptedPickListener(): null {
  const navigation = useNavigation<AppNavigation>();
  const { files, settingsStorage } = useServices();
  const { reportError } = useToast();

  useEffect(() => {
    async function resumeOrDiscardPick(): Promise<void> {
      if (await hasDraft(settingsStorage)) navigation.navigate('NewClimb');
      else await files.removePath(PICKER_OUTPUT_DIRECTORY);
    }
    resumeOrDiscardPick().catch(reportError);
  }, [navigation, files, settingsStorage, reportError]);

  return null;
}
