import type { Protection } from './types';

export interface Clip {
  protection: Protection;
  /** Cams and nuts are placed; other protection is already on the wall. */
  action: 'clip' | 'place';
  /** The number of a bolt or quickdraw, from the ground up; null for other protection. */
  clipNumber: number | null;
}

export function getClip(allProtection: Protection[], protection: Protection): Clip {
  const { kind, y } = protection;
  const isNumbered = kind === 'bolt' || kind === 'quickdraw';
  const lowerCount = allProtection.filter((other) => other.kind === kind && other.y > y).length;
  return {
    protection,
    action: kind === 'cam' || kind === 'nut' ? 'place' : 'clip',
    clipNumber: isNumbered ? lowerCount + 1 : null,
  };
}
