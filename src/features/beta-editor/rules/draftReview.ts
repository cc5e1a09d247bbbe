import type { Move } from '@/domain/types';

/** The next move that needs review, wrapping round to the first. -1 if there is none. */
export function findNextReviewIndex(moves: Move[], moveIndex: number): number {
  const laterIndex = moves.findIndex(({ needsReview }, index) => needsReview && index > moveIndex);
  return laterIndex >= 0 ? laterIndex : moves.findIndex(({ needsReview }) => needsReview);
}
