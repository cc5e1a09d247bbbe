import type { ClimbSummary } from '@/domain/types';

import { normalizeText } from './normalizeText';

export interface ClimbLocation {
  key: string;
  name: string;
}

/** "Céüse" and "ceuse" have one key. */
export function getLocationKey(location: string): string {
  return normalizeText(location).trim();
}

/** Each location once, in the order and the spelling of its first climb. */
export function listLocations(summaries: ClimbSummary[]): ClimbLocation[] {
  const locationsByKey = new Map<string, ClimbLocation>();
  for (const name of new Set(summaries.map(({ location }) => location))) {
    const key = getLocationKey(name);
    if (key !== '' && !locationsByKey.has(key)) locationsByKey.set(key, { key, name });
  }
  return [...locationsByKey.values()];
}
