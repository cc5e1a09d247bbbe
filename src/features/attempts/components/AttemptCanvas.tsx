import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import {
  AutoViewportButton,
  useAnnotationShapes,
  useAutoViewport,
  usePoseSequence,
  usePoseShapes,
  WallCanvas,
} from '@/canvas';
import { getFallMoveIndex } from '@/domain/attempts';
import { createMove } from '@/domain/edits/moves';
import { getBounds } from '@/domain/geometry';
import { toTouchTarget } from '@/domain/snapping';
import type { Attempt, Climb, Point } from '@/domain/types';
import { FIT_VIEWPORT, fitViewportToBounds } from '@/domain/viewport';

import type { MovePath } from '../rules/attemptDraft';
import { buildEndpointMarkers, buildMoveDots } from '../rules/attemptShapes';

/** Around the route, as a fraction of the canvas's longer side. */
const MARGIN_FRACTION = 0.08;
/** A pose sequence needs a move, and one with no limb draws nothing. */
const EMPTY_MOVES = [createMove('empty')];

interface AttemptCanvasProps {
  climb: Climb;
  path: MovePath;
  draft: Attempt;
  onTap: (point: Point) => void;
}

/** The whole route, with the start of a link, the fall, and the climber at the move of the fall. */
export function AttemptCanvas({ climb, path, draft, onTap }: AttemptCanvasProps): ReactElement {
  const sequence = usePoseSequence(climb, path.moves.length > 0 ? path.moves : EMPTY_MOVES);
  const routeBounds = useMemo(() => {
    const contacts = sequence.contactsByMove.flatMap((moveContacts) => Object.values(moveContacts));
    const points =
      contacts.length > 0 ? contacts : climb.holds.map((hold) => toTouchTarget(climb, hold));
    const margin = MARGIN_FRACTION * Math.max(climb.photoWidth, climb.photoHeight);
    return points.length > 1 ? getBounds(points, margin) : null;
  }, [climb, sequence]);
  const autoViewport = useAutoViewport(climb, (layout) => ({
    ...(routeBounds ? fitViewportToBounds(routeBounds, layout) : FIT_VIEWPORT),
    isFollowing: false,
  }));
  const { viewport, setIsManual } = autoViewport;
  const { canvasPixelsPerScreenPoint } = viewport;

  const annotationShapes = useAnnotationShapes(climb, viewport, sequence);
  const staticShapes = useMemo(
    () => [...annotationShapes, ...buildMoveDots(path, canvasPixelsPerScreenPoint)],
    [annotationShapes, path, canvasPixelsPerScreenPoint],
  );

  const fallIndex = draft.outcome === 'fell' ? getFallMoveIndex(draft, path.moves) : null;
  const moveProgress = useDerivedValue(() => fallIndex ?? 0);
  const poseShapes = usePoseShapes(sequence, fallIndex ?? 0, moveProgress, viewport);
  const markers = buildEndpointMarkers(draft, path, canvasPixelsPerScreenPoint);
  const movingShapes = useDerivedValue(() =>
    fallIndex === null ? markers : [...poseShapes.get(), ...markers],
  );

  return (
    <WallCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={staticShapes}
      movingShapes={movingShapes}
      onTap={({ point }) => onTap(point)}
      onViewportGesture={() => setIsManual(true)}
    >
      <AutoViewportButton autoViewport={autoViewport} />
    </WallCanvas>
  );
}
