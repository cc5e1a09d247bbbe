import { TEXT_LIMITS } from '@/domain/limits';
import { appendSuffix } from '@/domain/text';
import type { Beta } from '@/domain/types';
import { strings } from '@/strings';

/** "Static copy", then "Static copy 2": the first such name that none of `betas` has. */
export function getCopyName(name: string, betas: Beta[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = strings.climbDetail.copySuffix(copyNumber);
    const copyName = appendSuffix(name, suffix, TEXT_LIMITS.betaName);
    if (betas.every((beta) => beta.name !== copyName)) return copyName;
  }
}
