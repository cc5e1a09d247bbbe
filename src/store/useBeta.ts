import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getById } from '@/domain/collections';
import type { Beta, Climb } from '@/domain/types';

import { useOpenClimb } from './hooks';

/**
 * The open climb and one of its betas, for a screen about that beta. If an undo or a failed write
 * removes the beta, the screen keeps its last content while it navigates back.
 */
export function useBeta(betaId: string): { climb: Climb; beta: Beta } {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openClimb = useOpenClimb();
  const hasBeta = openClimb.betas.some(({ id }) => id === betaId);

  const [lastClimbWithBeta, setLastClimbWithBeta] = useState(openClimb);
  if (hasBeta && openClimb !== lastClimbWithBeta) setLastClimbWithBeta(openClimb);

  useEffect(() => {
    if (!hasBeta && isFocused) navigation.goBack();
  }, [hasBeta, isFocused, navigation]);

  const climb = hasBeta ? openClimb : lastClimbWithBeta;
  return { climb, beta: getById(climb.betas, betaId) };
}
