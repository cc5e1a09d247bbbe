import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '@/components/ui';
import { hasClips } from '@/domain/gearList';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

/** The menu actions for working on a beta, each only if it applies. `moveIndex` is the move shown. */
export function useProjectActions(beta: Beta, moveIndex?: number): MenuAction[] {
  const navigation = useNavigation<AppNavigation>();
  const betaId = beta.id;
  const actions: (MenuAction | false)[] = [
    {
      icon: 'flag-outline',
      label: strings.attempts.logAttempt,
      onPress: () => navigation.navigate('LogAttempt', { betaId, moveIndex }),
    },
    beta.attempts.length > 0 && {
      icon: 'stats-chart-outline',
      label: strings.attempts.title,
      onPress: () => navigation.navigate('Attempts', { betaId }),
    },
    beta.moves.length > 1 && {
      icon: 'school-outline',
      label: strings.recallQuiz.title,
      onPress: () => navigation.navigate('RecallQuiz', { betaId }),
    },
    hasClips(beta.moves) && {
      icon: 'link-outline',
      label: strings.climbing.gearList,
      onPress: () => navigation.navigate('GearList', { betaId }),
    },
  ];
  return actions.filter((action) => action !== false);
}
