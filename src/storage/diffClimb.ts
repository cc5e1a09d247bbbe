import type { Identified } from '@/domain/collections';
import { type Climb, LIMBS, type Move } from '@/domain/types';

import { type PackedLimbs, packPosition } from './limbRows';
import {
  ALIGNMENT_TABLE,
  ATTEMPT_TABLE,
  BETA_TABLE,
  DETAIL_PHOTO_TABLE,
  HOLD_TABLE,
  LABEL_TABLE,
  LIMB_TABLE,
  MEDIA_TABLE,
  MOVE_TABLE,
  PROTECTION_TABLE,
  type Table,
} from './tables';

/** The rows with the saved indices from `firstIndex` to `lastIndex` move by `distance`. */
interface Shift {
  firstIndex: number;
  lastIndex: number;
  distance: number;
}

/** The changes to the rows that one climb, beta or move has in a table. */
export interface ListChanges {
  parentId: string;
  upsertedRows: object[];
  deletedKeys: object[];
  /** For rows of which only the index changed. */
  shifts: Shift[];
}

export interface TableChanges {
  table: Table;
  lists: ListChanges[];
}

interface ItemChange<Item> {
  savedItem: Item | undefined;
  item: Item;
}

interface ItemListChanges<Item> extends ListChanges {
  changedItems: ItemChange<Item>[];
}

/** These fields are rows of another table. */
const CHILD_FIELDS = ['moves', 'limbs'];

function hasSameColumns<Item extends object>(savedItem: Item, item: Item): boolean {
  for (const name in item) {
    if (item[name] !== savedItem[name] && !CHILD_FIELDS.includes(name)) return false;
  }
  return true;
}

function addShift(shifts: Shift[], savedIndex: number, distance: number): void {
  const previous = shifts.at(-1);
  if (previous?.lastIndex === savedIndex - 1 && previous.distance === distance) {
    previous.lastIndex = savedIndex;
  } else {
    shifts.push({ firstIndex: savedIndex, lastIndex: savedIndex, distance });
  }
}

/** An item has changed if its reference has. */
function diffList<Item extends Identified>(
  parentId: string,
  savedItems: Item[] = [],
  items: Item[],
): ItemListChanges<Item> {
  const changes: ItemListChanges<Item> = {
    parentId,
    upsertedRows: [],
    deletedKeys: [],
    shifts: [],
    changedItems: [],
  };
  if (savedItems === items) return changes;

  const differingIndices: number[] = [];
  const unmatchedIndicesById = new Map<string, number>();
  const maxLength = Math.max(savedItems.length, items.length);
  for (let index = 0; index < maxLength; index += 1) {
    if (items[index] === savedItems[index]) continue;
    if (index < items.length) differingIndices.push(index);
    if (index < savedItems.length) unmatchedIndicesById.set(savedItems[index].id, index);
  }
  for (const index of differingIndices) {
    const item = items[index];
    const savedIndex = unmatchedIndicesById.get(item.id) ?? -1;
    const savedItem = savedIndex < 0 ? undefined : savedItems[savedIndex];
    unmatchedIndicesById.delete(item.id);
    if (item !== savedItem) changes.changedItems.push({ savedItem, item });
    const isSameRow = item === savedItem || (savedItem && hasSameColumns(savedItem, item));
    if (!isSameRow) changes.upsertedRows.push({ ...item, index });
    else if (savedIndex !== index) addShift(changes.shifts, savedIndex, index - savedIndex);
  }
  changes.deletedKeys = Array.from(unmatchedIndicesById.keys(), (id) => ({ id }));
  return changes;
}

/** One object has all of the move's upserted limbs. */
function diffLimbs({ savedItem, item: move }: ItemChange<Move>): ListChanges {
  const packedLimbs: PackedLimbs = {};
  const deletedKeys: object[] = [];
  for (const limb of LIMBS) {
    const position = move.limbs[limb];
    if (position === savedItem?.limbs[limb]) continue;
    if (position) packedLimbs[limb] = packPosition(position);
    else deletedKeys.push({ limb });
  }
  const upsertedRows = Object.keys(packedLimbs).length > 0 ? [packedLimbs] : [];
  return { parentId: move.id, upsertedRows, deletedKeys, shifts: [] };
}

function diffAlignment(savedClimb: Climb | undefined, { id, photoAlignment }: Climb): ListChanges {
  const changes: ListChanges = { parentId: id, upsertedRows: [], deletedKeys: [], shifts: [] };
  if (photoAlignment === (savedClimb?.photoAlignment ?? null)) return changes;
  // The climb id is this table's whole key.
  return photoAlignment
    ? { ...changes, upsertedRows: [photoAlignment] }
    : { ...changes, deletedKeys: [{}] };
}

/** The row changes from `saved` to `climb`, with each table after those it refers to. */
export function diffClimb(saved: Climb | undefined, climb: Climb): TableChanges[] {
  const { id } = climb;
  const betaChanges = diffList(id, saved?.betas, climb.betas);
  const moveChanges = betaChanges.changedItems.map(({ savedItem, item: beta }) =>
    diffList(beta.id, savedItem?.moves, beta.moves),
  );
  const changedMoves = moveChanges.flatMap(({ changedItems }) => changedItems);
  return [
    { table: HOLD_TABLE, lists: [diffList(id, saved?.holds, climb.holds)] },
    { table: PROTECTION_TABLE, lists: [diffList(id, saved?.protection, climb.protection)] },
    { table: LABEL_TABLE, lists: [diffList(id, saved?.labels, climb.labels)] },
    { table: DETAIL_PHOTO_TABLE, lists: [diffList(id, saved?.detailPhotos, climb.detailPhotos)] },
    { table: MEDIA_TABLE, lists: [diffList(id, saved?.media, climb.media)] },
    { table: ALIGNMENT_TABLE, lists: [diffAlignment(saved, climb)] },
    { table: BETA_TABLE, lists: [betaChanges] },
    { table: MOVE_TABLE, lists: moveChanges },
    { table: LIMB_TABLE, lists: changedMoves.map(diffLimbs) },
    { table: ATTEMPT_TABLE, lists: [diffList(id, saved?.attempts, climb.attempts)] },
  ];
}
