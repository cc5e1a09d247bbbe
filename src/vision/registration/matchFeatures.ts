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
  const { descriptor } = feature;
  const { a, b, c, d } = descriptor[0];
  const candidateCount = candidates.length;
  let bestIndex = -1;
  let secondDistance = Math.round(MAX_DISTANCE / MAX_DISTANCE_RATIO);
  let bestDistance = secondDistance;

  for (let index = 0; index < candidateCount; index += 1) {
    const other = candidates[index].descriptor;
    const prefix = other[0];
    let distance =
      bitCounts[a ^ prefix.a] +
      bitCounts[b ^ prefix.b] +
      bitCounts[c ^ prefix.c] +
      bitCounts[d ^ prefix.d];
    if (distance > MAX_PREFIX_DISTANCE) continue;
    for (let partIndex = 1; distance < secondDistance && partIndex < other.length; partIndex += 1) {
      const part = descriptor[partIndex];
      const otherPart = other[partIndex];
      distance +=
        bitCounts[part.a ^ otherPart.a] +
        bitCounts[part.b ^ otherPart.b] +
        bitCounts[part.c ^ otherPart.c] +
        bitCounts[part.d ^ otherPart.d];
    }
    if (distance < bestDistance) {
      secondDistance = bestDistance;
      bestDistance = distance;
      bestIndex = index;
    } else if (distance < secondDistance) {
      secondDistance = distance;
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
