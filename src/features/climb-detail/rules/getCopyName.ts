import { TEXT_LIMITS } from '@/domain/limits';
import { appendSuffix, findUnusedName } from '@/domain/text';
import type { Beta } from '@/domain/types';
import { strings } from '@/strings';

import { isBetaNameUsed } from './isBetaNameUsed';

/** "Static copy", then "Static copy 2": the first such name that none of `betas` has. */
export function getCopyName(name: string, betas: Beta[]): string {
  return findUnusedName(
    (copyNumber) =>
      appendSuffix(name, strings.climbDetail.copySuffix(copyNumber), TEXT_LIMITS.betaName),
    (copyName) => isBetaNameUsed(copyName, betas),
  );
}
