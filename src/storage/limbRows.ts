// Limb positions are most of a climb's rows, so their JSON is more compact than another table's.

import type { Limb, LimbPosition } from '@/domain/types';

/** The JSON type implies the state: a hold's id, a free point, or null for a released limb. */
type PackedPosition = string | [x: number, y: number] | null;

export type PackedLimbs = Partial<Record<Limb, PackedPosition>>;

export function packPosition(position: LimbPosition): PackedPosition {
  switch (position.state) {
    case 'onHold':
      return position.holdId;
    case 'freePoint':
      return [position.x, position.y];
    case 'released':
      return null;
  }
}

/** Its parameters are the climb id, and the JSON of PackedLimbs by move id. */
export const UPSERT_LIMBS_SQL = `
  INSERT INTO LimbPosition (climbId, moveId, limb, state, holdId, x, y)
  SELECT ?1, move.key, limb.key,
    CASE limb.type WHEN 'text' THEN 'onHold' WHEN 'array' THEN 'freePoint' ELSE 'released' END,
    limb.atom,
    CASE limb.type WHEN 'array' THEN limb.value ->> '$[0]' END,
    CASE limb.type WHEN 'array' THEN limb.value ->> '$[1]' END
  FROM json_each(?2) AS move, json_each(move.value) AS limb WHERE true
  ON CONFLICT DO UPDATE
  SET state = excluded.state, holdId = excluded.holdId, x = excluded.x, y = excluded.y`;
