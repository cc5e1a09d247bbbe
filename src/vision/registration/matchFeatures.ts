import type { Point } from '@/domain/types';

import type { Feature } from './features';

// Hamming distances.
const MAX_DISTANCE = 64;
/** Over the first 64 bits. Most candidates are rejected by this alone. */
const MAX_PREFIX_DISTANCE = 22;

const MAX_DISTANCE_RATIO = 0.8;

export interface PointPair {
  from: Point;
  to: Point;
}

export interface Match extends PointPair {
  /** The distance of the best candidate over that of the second best. */
  distanceRatio: number;
}

let bitCountTable: Uint8Array | undefined;

function createBitCountTable(): Uint8Array {
  const table = new Uint8Array(2 ** 16);
  for (let word = 1; word < table.length; word += 1) table[word] = table[word >> 1] + (word & 1);
  return table;
}

/** Null unless one candidate is clearly the most similar. */
export function matchFeature(feature: Feature, candidates: Feature[]): Match | null {
  bitCountTable ??= createBitCountTable();
  const bitCounts = bitCountTable;
  const words = feature.descriptor;
  const wordCount = words.length;
  const [word0, word1, word2, word3] = words;
  let bestIndex = -1;
  let bestDistance = Infinity;
  let secondDistance = MAX_DISTANCE / MAX_DISTANCE_RATIO;

  for (let index = 0; index < candidates.length; index += 1) {
    const other = candidates[index].descriptor;
    let distance =
      bitCounts[word0 ^ other[0]] +
      bitCounts[word1 ^ other[1]] +
      bitCounts[word2 ^ other[2]] +
      bitCounts[word3 ^ other[3]];
    if (distance > MAX_PREFIX_DISTANCE) continue;
    for (let wordIndex = 4; wordIndex < wordCount && distance <= secondDistance; wordIndex += 1) {
      distance += bitCounts[words[wordIndex] ^ other[wordIndex]];
    }
    secondDistance = Math.min(secondDistance, Math.max(distance, bestDistance));
    if (distance < bestDistance) {
      bestDistance = distance;
      bestIndex = index;
    }
  }
  const distanceRatio = bestDistance / secondDistance;
  return distanceRatio < MAX_DISTANCE_RATIO
    ? { from: feature, to: candidates[bestIndex], distanceRatio }
    : null;
}

/** The best match for each target, the most distinctive first. */
export function rankMatches(matches: (Match | null)[]): Match[] {
  const sortedMatches = matches
    .filter((match) => match !== null)
    .sort((a, b) => a.distanceRatio - b.distanceRatio);
  const matchesByTarget = new Map<Point, Match>();
  for (const match of sortedMatches) {
    if (!matchesByTarget.has(match.to)) matchesByTarget.set(match.to, match);
  }
  return [...matchesByTarget.values()];
}
