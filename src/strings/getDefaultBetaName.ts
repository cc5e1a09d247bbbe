import { findUnusedName } from '@/domain/text';
import type { Climb } from '@/domain/types';

import { climbing } from './climbing';

export function getDefaultBetaName({ betas }: Climb): string {
  const isUsed = (name: string): boolean => betas.some((beta) => beta.name === name);
  return findUnusedName(climbing.defaultBetaName, isUsed, betas.length + 1);
}
