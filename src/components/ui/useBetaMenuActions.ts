import { useNavigation } from '@react-navigation/native';

import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import type { MenuAction } from './MenuSheet';

/** The recall quiz and the gear list, each only if it applies. */
export function useRehearsalActions(beta: Beta): MenuAction[] {
  const navigation = useNavigation<AppNavigation>();
  const { protection } = useOpenClimb();
  const betaId = beta.id;
  const actions: (MenuAction | false)[] = [
    beta.moves.length > 1 && {
      icon: 'school-outline',
      label: strings.recallQuiz.title,
      onPress: () => navigation.navigate('RecallQuiz', { betaId }),
    },
    protection.length > 0 && {
      icon: 'link-outline',
      label: strings.climbing.gearList,
      onPress: () => navigation.navigate('GearList', { betaId }),
    },
  ];
  return actions.filter((action) => action !== false);
}

/** The menu actions for working on a beta, each only if it applies. `moveIndex` is the current move. */
export function useBetaMenuActions(beta: Beta, moveIndex?: number): MenuAction[] {
  const navigation = useNavigation<AppNavigation>();
  const { attempts } = useOpenClimb();
  const rehearsalActions = useRehearsalActions(beta);
  const betaId = beta.id;
  const actions: (MenuAction | false)[] = [
    {
      icon: 'flag-outline',
      label: strings.attempts.logAttempt,
      onPress: () => navigation.navigate('LogAttempt', { betaId, moveIndex }),
    },
    attempts.some((attempt) => attempt.betaId === betaId) && {
      icon: 'stats-chart-outline',
      label: strings.attempts.title,
      onPress: () => navigation.navigate('Attempts', { betaId }),
    },
    ...rehearsalActions,
  ];
  return actions.filter((action) => action !== false);
}
