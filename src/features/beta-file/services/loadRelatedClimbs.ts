import type { Climb } from '@/domain/types';
import type { ClimbRepository } from '@/storage/ClimbRepository';

import { getOriginId } from '../merge/sharedPoints';

/** The stored climbs with the id or the origin of `climb`. The one with its id is first. */
export async function loadRelatedClimbs(
  repository: ClimbRepository,
  climb: Climb,
): Promise<Climb[]> {
  const climbIds = new Set([climb.id, ...(await repository.listIdsByOrigin(getOriginId(climb)))]);
  const climbs = await Promise.all([...climbIds].map((id) => repository.loadClimb(id)));
  return climbs.filter((relatedClimb) => relatedClimb !== null);
}
