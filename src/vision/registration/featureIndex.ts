import type { Feature } from './features';

/** With fewer, more unrelated features share a key. With more, fewer true matches do. */
const KEY_BIT_COUNT = 12;
const KEY_MASK = 2 ** KEY_BIT_COUNT - 1;

/** By key. */
export type FeatureIndex = Map<number, Feature[]>;

/** One key for each word of the descriptor: the word's index and its lowest bits. */
function listKeys({ descriptor }: Feature): number[] {
  const words: number[] = [];
  for (const { a, b, c, d } of descriptor) words.push(a, b, c, d);
  return words.map((word, wordIndex) => (wordIndex << KEY_BIT_COUNT) | (word & KEY_MASK));
}

/** Multi-index hashing: two similar descriptors nearly always share at least one key. */
export function addToIndex(index: FeatureIndex, features: Feature[]): void {
  for (const feature of features) {
    for (const key of listKeys(feature)) {
      const bucket = index.get(key);
      if (bucket) bucket.push(feature);
      else index.set(key, [feature]);
    }
  }
}

/** The indexed features that share a key with `feature`. */
export function findCandidates(index: FeatureIndex, feature: Feature): Feature[] {
  const buckets = listKeys(feature).map((key) => index.get(key) ?? []);
  return [...new Set(new Array<Feature>().concat(...buckets))];
}
