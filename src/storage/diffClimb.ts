import type { Identified } from '@/domain/collections';
import { type Beta, type Climb, LIMBS, type Move } from '@/domain/types';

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

interface RowChanges {
  upsertedRows: object[];
  deletedKeys: object[];
  /** Rows of which only the index changed. */
  reindexedRows?: [id: string, index: number][];
}

export interface TableChanges extends Required<RowChanges> {
  table: Table;
}

interface ItemChange<Item> {
  savedItem: Item | undefined;
  item: Item;
}

interface ListChanges<Item> extends Required<RowChanges> {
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

/** An item has changed if its reference has. */
function diffList<Item extends Identified>(
  savedItems: Item[] = [],
  items: Item[],
  toRow: (item: Item) => object = (item) => item,
): ListChanges<Item> {
  const changes: ListChanges<Item> = {
    upsertedRows: [],
    deletedKeys: [],
    reindexedRows: [],
    changedItems: [],
  };
  if (savedItems === items) return changes;

  const displacedItems = savedItems.filter((item, index) => item !== items[index]);
  const unmatchedItems = new Map(displacedItems.map((item) => [item.id, item]));
  items.forEach((item, index) => {
    if (item === savedItems[index]) return;
    const savedItem = unmatchedItems.get(item.id);
    unmatchedItems.delete(item.id);
    if (item !== savedItem) changes.changedItems.push({ savedItem, item });
    const isSameRow = item === savedItem || (savedItem && hasSameColumns(savedItem, item));
    if (!isSameRow) changes.upsertedRows.push({ ...toRow(item), index });
    else if (savedItem !== savedItems[index]) changes.reindexedRows.push([item.id, index]);
  });
  changes.deletedKeys = Array.from(unmatchedItems.keys(), (id) => ({ id }));
  return changes;
}

function diffMoves({ savedItem, item: beta }: ItemChange<Beta>): ListChanges<Move> {
  return diffList(savedItem?.moves, beta.moves, ({ limbs, ...row }) => ({
    ...row,
    betaId: beta.id,
  }));
}

function diffLimbs({ savedItem, item: move }: ItemChange<Move>): RowChanges {
  const changes: RowChanges = { upsertedRows: [], deletedKeys: [] };
  for (const limb of LIMBS) {
    const position = move.limbs[limb];
    if (position === savedItem?.limbs[limb]) continue;
    if (position) changes.upsertedRows.push({ moveId: move.id, limb, ...position });
    else changes.deletedKeys.push({ moveId: move.id, limb });
  }
  return changes;
}

function diffAlignment(savedClimb: Climb | undefined, { photoAlignment }: Climb): RowChanges {
  if (photoAlignment === (savedClimb?.photoAlignment ?? null)) {
    return { upsertedRows: [], deletedKeys: [] };
  }
  // The climb id is this table's whole key.
  return photoAlignment
    ? { upsertedRows: [photoAlignment], deletedKeys: [] }
    : { upsertedRows: [], deletedKeys: [{}] };
}

function combineChanges(table: Table, changes: RowChanges[]): TableChanges {
  return {
    table,
    upsertedRows: changes.flatMap(({ upsertedRows }) => upsertedRows),
    reindexedRows: changes.flatMap(({ reindexedRows = [] }) => reindexedRows),
    deletedKeys: changes.flatMap(({ deletedKeys }) => deletedKeys),
  };
}

/** The row changes from `savedClimb` to `climb`, with each table after those it refers to. */
export function diffClimb(savedClimb: Climb | undefined, climb: Climb): TableChanges[] {
  const betaChanges = diffList(savedClimb?.betas, climb.betas, ({ moves, ...row }) => row);
  const moveChanges = betaChanges.changedItems.map(diffMoves);
  const changedMoves = moveChanges.flatMap(({ changedItems }) => changedItems);
  return [
    combineChanges(HOLD_TABLE, [diffList(savedClimb?.holds, climb.holds)]),
    combineChanges(PROTECTION_TABLE, [diffList(savedClimb?.protection, climb.protection)]),
    combineChanges(LABEL_TABLE, [diffList(savedClimb?.labels, climb.labels)]),
    combineChanges(DETAIL_PHOTO_TABLE, [diffList(savedClimb?.detailPhotos, climb.detailPhotos)]),
    combineChanges(MEDIA_TABLE, [diffList(savedClimb?.media, climb.media)]),
    combineChanges(ALIGNMENT_TABLE, [diffAlignment(savedClimb, climb)]),
    combineChanges(BETA_TABLE, [betaChanges]),
    combineChanges(MOVE_TABLE, moveChanges),
    combineChanges(LIMB_TABLE, changedMoves.map(diffLimbs)),
    combineChanges(ATTEMPT_TABLE, [diffList(savedClimb?.attempts, climb.attempts)]),
  ];
}
