import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsLandscape } from '@/components/ui';
import { solveProjection } from '@/domain/projection';
import type { Climb, ClimbCanvas, PhotoAlignment, Point } from '@/domain/types';
import { wallColors } from '@/theme';

import {
  buildPreviewShapes,
  buildProjectedCircles,
  buildReferencePointShapes,
  listPreviewCircles,
} from './previewShapes';
import { TitledCanvas } from './TitledCanvas';
import { useReferenceDrag } from './useReferenceDrag';
import { useViewport } from '../hooks/useViewport';

interface AlignmentCanvasesProps {
  climb: Climb;
  newCanvas: ClimbCanvas;
  /** Undefined while the reference points are unusable. */
  projectedClimb: Climb | undefined;
  alignment: PhotoAlignment;
  titles: [string, string];
  onMovePoints: (side: keyof PhotoAlignment, points: Point[]) => void;
}

export function AlignmentCanvases({
  climb,
  newCanvas,
  projectedClimb,
  alignment,
  titles,
  onMovePoints,
}: AlignmentCanvasesProps): ReactElement {
  const isLandscape = useIsLandscape();
  const oldViewport = useViewport(climb);
  const newViewport = useViewport(newCanvas);
  const {
    liveTransform: oldTransform,
    layout: { canvasSize: oldSize },
  } = oldViewport;
  const {
    liveTransform: newTransform,
    layout: { canvasSize: newSize },
  } = newViewport;
  const { drag: oldDrag, livePoints: fromPoints } = useReferenceDrag(
    oldViewport,
    alignment.fromPoints,
    (points) => onMovePoints('fromPoints', points),
  );
  const { drag: newDrag, livePoints: toPoints } = useReferenceDrag(
    newViewport,
    alignment.toPoints,
    (points) => onMovePoints('toPoints', points),
  );

  const [isDragging, setIsDragging] = useState(false);
  const activeDrags = [oldDrag.activeDrag, newDrag.activeDrag];
  useAnimatedReaction(
    () => activeDrags.some((activeDrag) => activeDrag.get() !== null),
    (isActive, wasActive) => {
      if (isActive !== wasActive) scheduleOnRN(setIsDragging, isActive);
    },
  );

  const oldStaticShapes = useMemo(
    () => buildPreviewShapes(climb, oldViewport.canvasPixelsPerScreenPoint),
    [climb, oldViewport.canvasPixelsPerScreenPoint],
  );
  const newStaticShapes = useMemo(
    () =>
      projectedClimb && !isDragging
        ? buildPreviewShapes(projectedClimb, newViewport.canvasPixelsPerScreenPoint)
        : [],
    [projectedClimb, isDragging, newViewport.canvasPixelsPerScreenPoint],
  );
  const liveCircles = isDragging ? listPreviewCircles(climb) : [];

  const oldMovingShapes = useDerivedValue(() =>
    buildReferencePointShapes(fromPoints.get(), oldSize, 1 / oldTransform.get().scale),
  );
  const newMovingShapes = useDerivedValue(() => {
    const canvasPixelsPerScreenPoint = 1 / newTransform.get().scale;
    const referenceShapes = buildReferencePointShapes(
      toPoints.get(),
      newSize,
      canvasPixelsPerScreenPoint,
    );
    if (liveCircles.length === 0) return referenceShapes;
    const projection = solveProjection(
      { fromPoints: fromPoints.get(), toPoints: toPoints.get() },
      oldSize,
      newSize,
    );
    return [
      ...buildProjectedCircles(liveCircles, projection, canvasPixelsPerScreenPoint),
      ...referenceShapes,
    ];
  });

  return (
    <View style={[styles.canvases, isLandscape && styles.row]}>
      <TitledCanvas
        title={titles[0]}
        photoUri={climb.photoUri}
        viewport={oldViewport}
        staticShapes={oldStaticShapes}
        movingShapes={oldMovingShapes}
        drag={oldDrag}
      />
      <TitledCanvas
        title={titles[1]}
        photoUri={newCanvas.photoUri}
        viewport={newViewport}
        staticShapes={newStaticShapes}
        movingShapes={newMovingShapes}
        drag={newDrag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvases: { flex: 1, gap: 2, backgroundColor: wallColors.hintStrip },
  row: { flexDirection: 'row' },
});
