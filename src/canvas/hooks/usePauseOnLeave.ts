import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Pauses when another screen covers this one, and when the app goes to the background. */
export function usePauseOnLeave(pausePlaying: () => void): void {
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(pausePlaying);
  useEffect(() => navigation.addListener('blur', () => handleLeave()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleLeave();
    });
    return () => subscription.remove();
  }, []);
}
