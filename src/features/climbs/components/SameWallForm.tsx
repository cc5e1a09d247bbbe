import { type ReactElement, useState } from 'react';

import { ListRow, Text } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import { useOpenClimb, useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

import { ClimbForm } from './ClimbForm';
import { useNewClimbDetails } from '../hooks/useNewClimbDetails';
import { selectWallParts } from '../rules/wallParts';
import { saveClimbOnSameWall } from '../services/saveNewClimb';

/** New Climb, on the wall of the climb that is open. */
export function SameWallForm({ keptIds }: { keptIds: string[] }): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const [source] = useState(useOpenClimb());
  const form = useNewClimbDetails({ discipline: source.discipline, location: source.location });
  const { holds, protection } = selectWallParts(source, keptIds);
  const { climbForm } = strings;

  async function saveClimb(validDetails: ClimbDetails): Promise<void> {
    await showClimb(
      await saveClimbOnSameWall(runtime, validDetails, source, keptIds),
      'WallEditor',
    );
  }

  return (
    <ClimbForm mode="create" {...form} onSave={saveClimb}>
      <Text variant="label">{climbForm.wall}</Text>
      <ListRow
        icon="duplicate-outline"
        title={climbForm.sameWall(source.name)}
        subtitle={climbForm.sameWallDetail(holds.length, protection.length)}
      />
    </ClimbForm>
  );
}
