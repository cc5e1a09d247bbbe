import { Canvas, Group, Picture, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useRuntime } from '@/store/hooks';

import { Magnifier } from './Magnifier';
import { DetailPhotoPicture } from '../detail-photos/DetailPhotoPicture';
import { useDecodingPlan } from '../detail-photos/useDecodingPlan';
import { useBackgroundPicture } from '../hooks/useBackgroundPicture';
import type { ActiveDrag } from '../hooks/useDrag';
import type { ViewportController } from '../hooks/useViewport';
import { recordShapes } from '../renderers/recordShapes';
import type { Shape } from '../shapes/types';
import { recordStaticLayer } from '../staticLayer';

export interface WallLayers {
  /** Recorded once for each array, so memoise it. */
  staticShapes: Shape[];
  /** Recorded on the UI thread whenever it changes. */
  movingShapes?: DerivedValue<Shape[]>;
  areShapesHidden?: boolean;
  /** Skia nodes in canvas pixels, drawn between the photos and the shapes. */
  imageLayer?: ReactNode;
}

interface WallSceneProps extends WallLayers {
  viewport: ViewportController;
  /**
   * Returns undefined while the photo loads, and null if there is none. A function, since React's
   * development build enumerates a changed prop, and a CanvasKit image refers to its whole heap.
   */
  getPhoto: () => SkImage | null | undefined;
  magnifiedDrag: SharedValue<ActiveDrag | null> | undefined;
}

/** A hook, because the React Compiler drops a `useMemo` whose result a worklet beside it captures. */
function useRecording(shapes: Shape[]): SkPicture {
  const { drawing } = useRuntime();
  return useMemo(() => recordStaticLayer(drawing, shapes), [drawing, shapes]);
}

/** What a WallCanvas draws. Shapes reach Skia as shared values, so an edit renders no Skia node. */
export function WallScene({
  viewport,
  getPhoto,
  staticShapes,
  movingShapes,
  areShapesHidden,
  imageLayer,
  magnifiedDrag,
}: WallSceneProps): ReactElement {
  const { layout, liveTransform, canvasPixelsPerScreenPoint } = viewport;
  const { canvasSize, viewSize } = layout;
  const runtime = useRuntime();
  const { drawing } = runtime;
  const decodingPlan = useDecodingPlan(viewport);
  const backgroundPicture = useBackgroundPicture(
    getPhoto(),
    canvasSize,
    canvasPixelsPerScreenPoint,
  );
  const recording = useRecording(staticShapes);
  const staticPicture = useDerivedValue(() => recording);
  const movingPicture = useDerivedValue(() => recordShapes(drawing, movingShapes?.get() ?? []));
  const transform = useDerivedValue(() => {
    const { x, y, scale } = liveTransform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  const staticLayer = (
    <>
      {backgroundPicture && <Picture picture={backgroundPicture} />}
      {decodingPlan.length > 0 &&
        decodingPlan.map(({ photo: detailPhoto, maxSide }) => (
          <DetailPhotoPicture
            key={detailPhoto.id}
            runtime={runtime}
            photo={detailPhoto}
            maxSide={maxSide}
            canvasSize={canvasSize}
            canvasPixelsPerScreenPoint={canvasPixelsPerScreenPoint}
          />
        ))}
      {imageLayer}
      {!areShapesHidden && <Picture picture={staticPicture} />}
    </>
  );

  return (
    <Canvas style={styles.canvas}>
      <Group transform={transform}>
        {staticLayer}
        {!areShapesHidden && <Picture picture={movingPicture} />}
      </Group>
      {magnifiedDrag && (
        <Magnifier activeDrag={magnifiedDrag} liveTransform={liveTransform} viewSize={viewSize}>
          {staticLayer}
        </Magnifier>
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
