import { type Clip, getClip, type ProtectionWall } from './clips';
import { getById } from './collections';
import type { Move, Protection, ProtectionKind } from './types';

export interface GearItem {
  /** A bolt takes a quickdraw. What an anchor takes is the climber's choice. */
  kind: Exclude<ProtectionKind, 'bolt' | 'anchor'>;
  /** The protection's note, which usually gives its size. A bolt's note is not about the gear. */
  note: string;
  count: number;
}

/** In the order of first use. */
function getUsedIds(moves: Move[]): Set<string> {
  return new Set(moves.flatMap(({ protectionId }) => protectionId ?? []));
}

/** The marked protection that no move clips or places, except anchors. Numbered clips come first. */
export function listSkippedClips(wall: ProtectionWall, moves: Move[]): Clip[] {
  const { protection } = wall;
  const usedIds = getUsedIds(moves);
  const getRank = ({ clipNumber }: Clip): number => clipNumber ?? protection.length + 1;
  return protection
    .filter(({ id, kind }) => kind !== 'anchor' && !usedIds.has(id))
    .map((item) => getClip(wall, item))
    .sort((a, b) => getRank(a) - getRank(b) || b.protection.y - a.protection.y);
}

/**
 * The gear for all marked protection, since a beta may map only some of its clips. What the beta
 * uses comes first, in the order of first use.
 */
export function getGearList(protection: Protection[], moves: Move[]): GearItem[] {
  const usedProtection = [...getUsedIds(moves)].map((id) => getById(protection, id));
  const itemsByKey = new Map<string, GearItem>();
  for (const marked of new Set([...usedProtection, ...protection])) {
    if (marked.kind === 'anchor') continue;
    const kind = marked.kind === 'bolt' ? 'quickdraw' : marked.kind;
    const note = marked.kind === 'bolt' ? '' : marked.note.trim();
    const key = `${kind} ${note.toLowerCase()}`;
    const item = itemsByKey.get(key) ?? { kind, note, count: 0 };
    itemsByKey.set(key, { ...item, count: item.count + 1 });
  }
  return [...itemsByKey.values()];
}

export function hasClips(moves: Move[]): boolean {
  return moves.some(({ protectionId }) => protectionId !== null);
}
