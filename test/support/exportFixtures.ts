import type { Climb } from '@/domain/types';

import { buildBeta, buildClimb, buildHold, buildMoves, onFreePoint, onHold } from './builders';

/** A start and one move of each limb. */
export function buildFiveMoveClimb(fields: Partial<Climb> = {}) {
  const crimp = buildHold({ type: 'crimp', x: 0.35, y: 0.4 });
  const moves = buildMoves(
    {
      LH: onFreePoint(0.4, 0.55),
      RH: onFreePoint(0.6, 0.55),
      LF: onFreePoint(0.4, 0.85),
      RF: onFreePoint(0.6, 0.85),
    },
    { LH: onHold(crimp.id) },
    { RF: onFreePoint(0.68, 0.72) },
    { LF: onFreePoint(0.32, 0.7) },
    { RH: onFreePoint(0.62, 0.28) },
  );
  return buildClimb({ holds: [crimp], betas: [buildBeta({ moves })], ...fields });
}

export function toExportSource(climb: Climb, isSkeletonVisible = true) {
  return { climb, beta: climb.betas[0], isSkeletonVisible };
}
