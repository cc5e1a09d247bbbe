import { Group, Image } from '@shopify/react-native-skia';
import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { HintStrip, ResetViewButton, WallCanvas, WallLayout } from '@/canvas';
import { buildPreviewShapes } from '@/canvas/alignment/previewShapes';
import { usePhoto } from '@/canvas/hooks/usePhoto';
import { Chip } from '@/components/ui';
import { getDetailProjection, getPixelCorners } from '@/domain/detailPhotos';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { Placement } from '../hooks/usePlacement';
import { usePlacementGesture } from '../hooks/usePlacementGesture';
import { buildPlacementShapes } from '../rules/buildPlacementShapes';

const DECODED_SIDE = 1024;
/** The image is stretched over this square, which the projection maps to the corners. */
const IMAGE_RECT = { x: 0, y: 0, width: DECODED_SIDE, height: DECODED_SIDE };
const TRANSLUCENT_OPACITY = 0.55;

interface PlacementEditorProps extends PropsWithChildren {
  /** Without the photo that is being placed. */
  wall: Climb;
  photoPath: string;
  placement: Placement;
  hint: string;
  /** Called when the user starts to move the photo. */
  onPhotoGesture: () => void;
}

/** The wall with a movable photo on it. The children are the screen's buttons. */
export function PlacementEditor({
  wall,
  photoPath,
  placement: { viewport, liveCorners },
  hint,
  onPhotoGesture,
  children,
}: PlacementEditorProps): ReactElement {
  const { liveTransform, canvasPixelsPerScreenPoint } = viewport;
  const { canvasSize } = viewport.layout;
  const [isTranslucent, setIsTranslucent] = useState(false);
  const image = usePhoto(photoPath, DECODED_SIDE);
  const gesture = usePlacementGesture(viewport, liveCorners, onPhotoGesture);

  const staticShapes = useMemo(
    () => buildPreviewShapes(wall, canvasPixelsPerScreenPoint),
    [wall, canvasPixelsPerScreenPoint],
  );
  const movingShapes = useDerivedValue(() =>
    buildPlacementShapes(
      getPixelCorners({ corners: liveCorners.get() }, canvasSize),
      1 / liveTransform.get().scale,
    ),
  );
  const matrix = useDerivedValue(() =>
    getDetailProjection({ corners: liveCorners.get() }, IMAGE_RECT, canvasSize),
  );
  const imageLayer = image && (
    <Group matrix={matrix}>
      <Image
        image={image}
        rect={IMAGE_RECT}
        fit="fill"
        opacity={isTranslucent ? TRANSLUCENT_OPACITY : 1}
      />
    </Group>
  );

  return (
    <WallLayout
      wall={
        <>
          <WallCanvas
            photoUri={wall.photoUri}
            viewport={viewport}
            staticShapes={staticShapes}
            movingShapes={movingShapes}
            imageLayer={imageLayer}
            gesture={gesture}
          >
            <ResetViewButton viewport={viewport} style={styles.resetButton} />
          </WallCanvas>
          <HintStrip
            hint={image === null ? strings.detailPhotos.hints.missing : hint}
            isWarning={image === null}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <Chip
          role="checkbox"
          label={strings.detailPhotos.seeThrough}
          isSelected={isTranslucent}
          onPress={() => setIsTranslucent(!isTranslucent)}
        />
        {children}
      </View>
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
