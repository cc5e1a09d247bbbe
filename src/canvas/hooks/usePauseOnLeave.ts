import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

/** Pauses when the screen is covered or the app goes to the background. Pass a stable function. */
export function usePauseOnLeave(pausePlaying: () => void): void {
  useFocusEffect(useCallback(() => pausePlaying, [pausePlaying]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') pausePlaying();
    });
    return () => subscription.remove();
  }, [pausePlaying]);
}
