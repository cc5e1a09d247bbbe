import { getById } from './collections';
import type { Move, Protection, ProtectionKind } from './types';

export interface GearItem {
  /** A bolt takes a quickdraw. */
  kind: Exclude<ProtectionKind, 'bolt'>;
  /** The protection's note, which usually gives its size. A bolt's note is not about the gear. */
  note: string;
  count: number;
}

/** What a beta needs, in the order of first use. Protection clipped twice counts once. */
export function getGearList(protection: Protection[], moves: Move[]): GearItem[] {
  const usedIds = new Set(moves.flatMap(({ protectionId }) => protectionId ?? []));
  const itemsByKey = new Map<string, GearItem>();
  for (const protectionId of usedIds) {
    const used = getById(protection, protectionId);
    const kind = used.kind === 'bolt' ? 'quickdraw' : used.kind;
    const note = used.kind === 'bolt' ? '' : used.note.trim();
    const key = `${kind} ${note.toLowerCase()}`;
    const item = itemsByKey.get(key) ?? { kind, note, count: 0 };
    itemsByKey.set(key, { ...item, count: item.count + 1 });
  }
  return [...itemsByKey.values()];
}

export function hasClips(moves: Move[]): boolean {
  return moves.some(({ protectionId }) => protectionId !== null);
}
