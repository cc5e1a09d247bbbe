import { type ReactElement, useMemo } from 'react';

import { AlignmentEditor } from '@/canvas/alignment/AlignmentEditor';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, PhotoAlignment } from '@/domain/types';
import { strings } from '@/strings';

import { invertAlignment } from '../merge/canvasAlignment';
import type { MergePreview } from '../services/previewImport';

interface WallAlignerProps {
  mergePreview: MergePreview;
  incoming: Climb;
  /** The wall photo of the local climb or, if it has none, of `incoming`. */
  photoPath: string;
  /** `alignment` maps the incoming climb's canvas to the local climb's. */
  onApply: (alignment: PhotoAlignment) => Promise<void>;
}

export function WallAligner({
  mergePreview,
  incoming,
  photoPath,
  onApply,
}: WallAlignerProps): ReactElement {
  const { local, plan, isAlignmentCertain } = mergePreview;
  const isReversed = photoPath !== local.photoUri;
  const [fromClimb, toClimb] = isReversed ? [local, incoming] : [incoming, local];
  const photo = useMemo(
    () => ({ path: photoPath, ...getCanvasSize(toClimb) }),
    [photoPath, toClimb],
  );
  // AlignmentEditor takes only a perspective alignment as a proposal.
  const proposal =
    !isReversed && plan?.diff.alignment.fromPoints.length === 4
      ? { alignment: plan.diff.alignment, isCertain: isAlignmentCertain }
      : undefined;
  const { theirs, yours } = strings.merge;
  return (
    <AlignmentEditor
      climb={fromClimb}
      photo={photo}
      proposal={proposal}
      titles={isReversed ? [yours, theirs] : [theirs, yours]}
      onApply={(alignment) => onApply(isReversed ? invertAlignment(alignment) : alignment)}
    />
  );
}
