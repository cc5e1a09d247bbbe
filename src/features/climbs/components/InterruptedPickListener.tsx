import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AppNavigation } from '@/routeTypes';
import { useServices, useToast } from '@/store/hooks';

import { hasDraft } from '../services/climbDraft';

/** Reopens New Climb at startup if the app was destroyed while that form's photo was picked. */
export function InterruptedPickListener(): null {
  const navigation = useNavigation<AppNavigation>();
  const { settingsStorage } = useServices();
  const { reportError } = useToast();

  useEffect(() => {
    hasDraft(settingsStorage).then((isDraftStored) => {
      if (isDraftStored) navigation.navigate('NewClimb');
    }, reportError);
  }, [navigation, settingsStorage, reportError]);

  return null;
}
