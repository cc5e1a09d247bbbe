import { type ReactElement, useMemo } from 'react';

import { AlignmentEditor } from '@/canvas/alignment/AlignmentEditor';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, PhotoAlignment } from '@/domain/types';
import { strings } from '@/strings';

import { invertAlignment } from '../merge/canvasAlignment';

interface WallAlignerProps {
  local: Climb;
  incoming: Climb;
  /** The wall photo of `local` or, if it has none, of `incoming`. */
  photoPath: string;
  /** `alignment` maps the incoming climb's canvas to the local climb's. */
  onApply: (alignment: PhotoAlignment) => Promise<void>;
}

export function WallAligner({
  local,
  incoming,
  photoPath,
  onApply,
}: WallAlignerProps): ReactElement {
  const isReversed = photoPath !== local.photoUri;
  const [fromClimb, toClimb] = isReversed ? [local, incoming] : [incoming, local];
  const photo = useMemo(
    () => ({ path: photoPath, ...getCanvasSize(toClimb) }),
    [photoPath, toClimb],
  );
  const { theirs, yours } = strings.merge;
  return (
    <AlignmentEditor
      climb={fromClimb}
      photo={photo}
      titles={isReversed ? [yours, theirs] : [theirs, yours]}
      onApply={(alignment) => onApply(isReversed ? invertAlignment(alignment) : alignment)}
    />
  );
}
