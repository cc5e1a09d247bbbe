import { type ReactElement, useState } from 'react';

import { ListRow, Sheet, TextField } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';
import { joinDetails } from '@/strings/joinDetails';

/** A sheet's content is not virtualised. The search field reaches the other climbs. */
const MAX_ROW_COUNT = 12;

export type TargetClimb = Pick<Climb, 'id' | 'name' | 'grade' | 'location' | 'updatedAt'>;

interface TargetClimbSheetProps {
  climbs: TargetClimb[];
  onChoose: (climbId: string) => void;
  /** Also called before `onChoose`. */
  onClose: () => void;
}

export function TargetClimbSheet({
  climbs,
  onChoose,
  onClose,
}: TargetClimbSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchingClimbs = climbs.filter(({ name, location }) =>
    `${name} ${location}`.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function chooseClimb(climbId: string): void {
    onClose();
    onChoose(climbId);
  }

  return (
    <Sheet title={strings.merge.chooseClimb} onClose={onClose}>
      {climbs.length > MAX_ROW_COUNT && (
        <TextField label={strings.merge.searchClimbs} value={query} onChangeText={setQuery} />
      )}
      {matchingClimbs.slice(0, MAX_ROW_COUNT).map(({ id, name, grade, location, updatedAt }) => (
        <ListRow
          key={id}
          icon="image-outline"
          title={name}
          subtitle={joinDetails([grade, location, formatRelativeDate(updatedAt)])}
          onPress={() => chooseClimb(id)}
        />
      ))}
    </Sheet>
  );
}
