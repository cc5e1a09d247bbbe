import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useDrag, useViewport, WallCanvas } from '@/canvas';
import { buildPreviewShapes } from '@/canvas/alignment/previewShapes';
import { getCorners, toNormalizedPoint } from '@/domain/geometry';
import { toTouchTarget } from '@/domain/snapping';
import type { Climb, Rect } from '@/domain/types';
import { spacing, wallColors } from '@/theme';

import { buildCropShapes } from '../rules/buildCropShapes';
import { moveCorner } from '../rules/crop';

interface CropCanvasProps {
  climb: Climb;
  crop: Rect;
  onChange: (crop: Rect) => void;
}

export function CropCanvas({ climb, crop, onChange }: CropCanvasProps): ReactElement {
  const viewport = useViewport(climb);
  const {
    liveTransform,
    canvasPixelsPerScreenPoint,
    layout: { canvasSize },
  } = viewport;
  const staticShapes = useMemo(
    () => buildPreviewShapes(climb, canvasPixelsPerScreenPoint),
    [climb, canvasPixelsPerScreenPoint],
  );
  const handles = getCorners(crop).map((corner) => toTouchTarget(climb, corner));
  const drag = useDrag({
    handles,
    onDrop: (cornerIndex, { point }) => onChange(moveCorner(crop, cornerIndex, point)),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const currentDrag = activeDrag.get();
    const liveCrop = currentDrag
      ? moveCorner(
          crop,
          currentDrag.handleIndex,
          toNormalizedPoint(currentDrag.pixelPoint, canvasSize),
        )
      : crop;
    return buildCropShapes(liveCrop, canvasSize, 1 / liveTransform.get().scale);
  });

  return (
    <View style={styles.frame}>
      <WallCanvas
        photoUri={climb.photoUri}
        viewport={viewport}
        staticShapes={staticShapes}
        movingShapes={movingShapes}
        drag={drag}
      />
    </View>
  );
}

// The padding keeps the corners out of Android's back gesture zone at the screen's edges.
const styles = StyleSheet.create({
  frame: { flex: 1, padding: spacing.xxl, backgroundColor: wallColors.background },
});
