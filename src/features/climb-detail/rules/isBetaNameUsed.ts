import type { Beta } from '@/domain/types';

/** Ignores case, as two betas called "Static" and "static" cannot be told apart when spoken. */
export function isBetaNameUsed(name: string, betas: Beta[]): boolean {
  return betas.some((beta) => beta.name.toLowerCase() === name.toLowerCase());
}
