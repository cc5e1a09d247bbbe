import { type ReactElement, useState } from 'react';

import { ListRow, Text } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import { useOpenClimb, useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

import { ClimbForm } from './ClimbForm';
import { saveClimbOnSameWall } from '../services/saveNewClimb';

/** New Climb, on the wall of the climb that is open. */
export function SameWallForm({ sourceClimbId }: { sourceClimbId: string }): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const [{ name: sourceName, discipline, location }] = useState(useOpenClimb());
  const [details, setDetails] = useState({ name: '', discipline, grade: '', location });
  const { climbForm } = strings;

  async function saveClimb(validDetails: ClimbDetails): Promise<void> {
    await showClimb(await saveClimbOnSameWall(runtime, validDetails, sourceClimbId), 'WallEditor');
  }

  return (
    <ClimbForm mode="create" details={details} onChange={setDetails} onSave={saveClimb}>
      <Text variant="label">{climbForm.wall}</Text>
      <ListRow
        icon="duplicate-outline"
        title={climbForm.sameWall(sourceName)}
        subtitle={climbForm.sameWallDetail}
      />
    </ClimbForm>
  );
}
