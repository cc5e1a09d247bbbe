import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewportController } from '@/canvas';
import { toNormalizedPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';
import { fromScreenPoint, panViewport, zoomViewport } from '@/domain/viewport';

import {
  dragCorner,
  findPlacementTarget,
  type PlacementTarget,
  transformCorners,
  translateCorners,
} from '../rules/placement';

/** Fingers on the photo drag, pinch and rotate it. Fingers beside it pan and zoom the wall. */
export function usePlacementGesture(
  { layout, liveViewport, liveTransform, setSettledViewport }: ViewportController,
  liveCorners: SharedValue<Point[]>,
  onPhotoGesture: () => void,
): ComposedGesture {
  const { canvasSize } = layout;
  const target = useSharedValue<PlacementTarget>('wall');
  const touchDown = useSharedValue<{ pixelPoint: Point; corners: Point[] }>({
    pixelPoint: { x: 0, y: 0 },
    corners: [],
  });

  const getPixelPoint = (x: number, y: number): Point => {
    'worklet';
    return fromScreenPoint({ x, y }, liveTransform.get());
  };

  const findTarget = ({ x, y }: Point): PlacementTarget => {
    'worklet';
    return findPlacementTarget(
      liveCorners.get(),
      getPixelPoint(x, y),
      canvasSize,
      1 / liveTransform.get().scale,
    );
  };

  const startGesture = (): void => {
    'worklet';
    if (target.get() !== 'wall') scheduleOnRN(onPhotoGesture);
  };

  const endGesture = (): void => {
    'worklet';
    scheduleOnRN(setSettledViewport, { ...liveViewport.get() });
  };

  const pan = Gesture.Pan()
    .withTestId('wall-pan')
    .minDistance(0)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      target.set(findTarget({ x, y }));
      touchDown.set({ pixelPoint: getPixelPoint(x, y), corners: liveCorners.get() });
    })
    .onTouchesDown(({ allTouches }) => {
      if (allTouches.length < 2) return;
      target.set(allTouches.every((touch) => findTarget(touch) === 'wall') ? 'wall' : 'photo');
    })
    .onStart(startGesture)
    .onChange(({ x, y, changeX, changeY }) => {
      const { scale } = liveTransform.get();
      if (target.get() === 'wall') {
        liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, layout));
      } else if (target.get() === 'photo') {
        const offset = toNormalizedPoint({ x: changeX / scale, y: changeY / scale }, canvasSize);
        liveCorners.set(translateCorners(liveCorners.get(), offset));
      } else {
        const { corners, pixelPoint } = touchDown.get();
        liveCorners.set(dragCorner(corners, canvasSize, pixelPoint, getPixelPoint(x, y)));
      }
    })
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .withTestId('wall-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (target.get() === 'wall') {
        liveViewport.set(
          zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, layout),
        );
      } else {
        const pivot = getPixelPoint(focalX, focalY);
        liveCorners.set(transformCorners(liveCorners.get(), canvasSize, pivot, scaleChange, 0));
      }
    })
    .onEnd(endGesture);

  const rotation = Gesture.Rotation().onChange(({ rotationChange, anchorX, anchorY }) => {
    if (target.get() === 'wall') return;
    const pivot = getPixelPoint(anchorX, anchorY);
    liveCorners.set(transformCorners(liveCorners.get(), canvasSize, pivot, 1, rotationChange));
  });

  return Gesture.Simultaneous(pan, pinch, rotation);
}
