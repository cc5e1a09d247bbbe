import type { Attempt } from './types';

export function countFallsAtMove(attempts: Attempt[], moveId: string): number {
  return attempts.filter((attempt) => attempt.moveId === moveId).length;
}
