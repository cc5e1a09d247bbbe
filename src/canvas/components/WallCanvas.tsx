import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

import { recordStaticLayer } from '../staticLayer';
import { Magnifier } from './Magnifier';
import { getAccessibilityProps, type WallAccessibility } from './wallAccessibility';
import { WallBackground } from './WallBackground';
import { DetailPhotoPicture } from '../detail-photos/DetailPhotoPicture';
import { useDecodingPlan } from '../detail-photos/useDecodingPlan';
import { usePhoto } from '../hooks/usePhoto';
import { useWallGesture, type WallGestureOptions } from '../hooks/useWallGesture';
import { recordShapes } from '../renderers/recordShapes';
import type { Shape } from '../shapes/types';

export interface WallCanvasProps extends WallGestureOptions, PropsWithChildren {
  /** A FileStore path; null for a blank canvas. */
  photoUri: string | null;
  /** Recorded once for each array, so memoise it. */
  staticShapes: Shape[];
  /** Recorded on the UI thread whenever it changes. */
  movingShapes?: DerivedValue<Shape[]>;
  areShapesHidden?: boolean;
  /** Skia nodes in canvas pixels, drawn between the photos and the shapes. */
  imageLayer?: ReactNode;
  /** Replaces the standard tap, drag, pan and zoom. */
  gesture?: ComposedGesture;
  accessibility?: WallAccessibility;
}

/** The zoomable wall. It fills its parent, and its children are laid over it. */
export function WallCanvas({
  photoUri,
  staticShapes,
  movingShapes,
  areShapesHidden,
  imageLayer,
  gesture,
  accessibility,
  children,
  ...gestureOptions
}: WallCanvasProps): ReactElement {
  const { viewport, drag } = gestureOptions;
  const { layout, liveTransform, canvasPixelsPerScreenPoint } = viewport;
  const runtime = useRuntime();
  const { drawing } = runtime;
  const photo = usePhoto(photoUri);
  const decodingPlan = useDecodingPlan(viewport);
  const standardGesture = useWallGesture(gestureOptions);

  const staticPicture = useMemo(
    () => recordStaticLayer(drawing, staticShapes),
    [drawing, staticShapes],
  );
  const movingPicture = useDerivedValue(() => recordShapes(drawing, movingShapes?.get() ?? []));
  const transform = useDerivedValue(() => {
    const { x, y, scale } = liveTransform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  // On a phone, Canvas does not support onLayout itself.
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) viewport.setViewSize({ width, height });
  }

  const staticLayer = (
    <>
      {photo !== undefined && (
        <WallBackground
          drawing={drawing}
          photo={photo}
          canvasSize={layout.canvasSize}
          canvasPixelsPerScreenPoint={canvasPixelsPerScreenPoint}
        />
      )}
      {decodingPlan.map(({ photo: detailPhoto, maxSide }) => (
        <DetailPhotoPicture
          key={detailPhoto.id}
          runtime={runtime}
          photo={detailPhoto}
          maxSide={maxSide}
          canvasSize={layout.canvasSize}
          canvasPixelsPerScreenPoint={canvasPixelsPerScreenPoint}
        />
      ))}
      {imageLayer}
      {!areShapesHidden && <Picture picture={staticPicture} />}
    </>
  );

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture ?? standardGesture}>
        <View
          testID="wall"
          collapsable={false}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
          {...getAccessibilityProps(accessibility)}
        >
          {viewport.isReady && (
            <Canvas style={styles.canvas}>
              <Group transform={transform}>
                {staticLayer}
                {!areShapesHidden && <Picture picture={movingPicture} />}
              </Group>
              {drag && !drag.pixelBox && (
                <Magnifier activeDrag={drag.activeDrag} viewport={viewport}>
                  {staticLayer}
                </Magnifier>
              )}
            </Canvas>
          )}
        </View>
      </GestureDetector>
      {photo === undefined && (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={wallColors.hintText}
          style={styles.spinner}
        />
      )}
      {photoUri !== null && photo === null && (
        <Text variant="caption" color="onHeader" style={styles.notice}>
          {strings.wall.photoMissing}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: wallColors.background },
  canvas: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  notice: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
    pointerEvents: 'none',
  },
});
