import { AlphaType, ColorType, Picture, Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { WallCanvas } from '@/canvas';
import { toPixelPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';
import { getViewTransform, toScreenPoint } from '@/domain/viewport';
import { renderImage } from '@/services/offscreen';

import { SHORT_WAIT } from './shortWait';

// These act on the wall of the top screen. Points are normalised, as stored coordinates are.

function getWallCanvas() {
  return screen.UNSAFE_getAllByType(WallCanvas).at(-1);
}

export function getWallGesture(name: string) {
  const { gesture } = within(getWallCanvas()).UNSAFE_getAllByType(GestureDetector)[0].props;
  return gesture.toGestureArray().find(({ config }) => config.testId === `wall-${name}`);
}

export function getScreenPoint(point: Point) {
  const { layout, liveTransform } = getWallCanvas().props.viewport;
  return toScreenPoint(toPixelPoint(point, layout.canvasSize), liveTransform.get());
}

async function waitForTransform() {
  await waitFor(() => {
    const { layout, liveViewport, liveTransform } = getWallCanvas().props.viewport;
    expect(liveTransform.get()).toEqual(getViewTransform(liveViewport.get(), layout));
  }, SHORT_WAIT);
}

/** Jest lays nothing out, so this gives each visible wall its size and waits for its photo. */
export async function layOutWall(size = { width: 390, height: 520 }) {
  for (const wall of await screen.findAllByTestId('wall')) {
    fireEvent(wall, 'layout', { nativeEvent: { layout: size } });
  }
  await waitForTransform();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), SHORT_WAIT);
}

export async function fireWallGesture(name: 'tap' | 'pan' | 'pinch', events: object[]) {
  // A gesture gets its tag in an effect of the render that created it.
  await waitFor(() => expect(getWallGesture(name).handlerTag).toBeGreaterThan(0), SHORT_WAIT);
  await act(async () => fireGestureHandler(getWallGesture(name), events));
  await waitForTransform();
}

export async function tapWall(x: number, y: number) {
  await fireWallGesture('tap', [getScreenPoint({ x, y })]);
}

export async function dragOnWall(from: Point, to: Point, endState: State = State.END) {
  await fireWallGesture('pan', [
    { state: State.BEGAN, ...getScreenPoint(from) },
    { state: State.ACTIVE, ...getScreenPoint(from) },
    getScreenPoint(to),
    { state: endState, ...getScreenPoint(to) },
  ]);
}

/** The colour that the moving layer draws, as #RRGGBBAA. `screenOffsetY` is in screen points. */
export function readMovingLayerColor(point: Point, screenOffsetY = 0) {
  const { layout, liveTransform } = getWallCanvas().props.viewport;
  const { x, y } = toPixelPoint(point, layout.canvasSize);
  const [, movingPicture] = within(getWallCanvas())
    .UNSAFE_getAllByType(Picture)
    .map(({ props }) => props.picture)
    .filter((picture) => picture.get);
  const image = renderImage(Skia, { width: 1, height: 1 }, (canvas) => {
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(-x, -y - screenOffsetY / liveTransform.get().scale);
    canvas.drawPicture(movingPicture.get());
  });
  const pixel = image.readPixels(0, 0, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return `#${Buffer.from(pixel).toString('hex').toUpperCase()}`;
}

/** The colour of the limb's ring around a hold or a free point. */
export function readMarkerColor(point: Point & { size?: number }) {
  const { layout, liveTransform } = getWallCanvas().props.viewport;
  const screenRadius = (point.size ?? 0) * layout.canvasSize.width * liveTransform.get().scale;
  // The ring's outer edge lies beyond the thinner ring that marks a previous position.
  return readMovingLayerColor(point, -Math.max(8, screenRadius) - 1.15);
}

/** Starts a gesture and sends one event per animation frame. Returns a function that ends it. */
export async function emitWallGestureFrames(
  name: 'pan' | 'pinch',
  frameCount: number,
  getEvent: (frame: number) => object,
) {
  const { handlerTag } = getWallGesture(name);
  const emitEvent = (eventName, frame, states) =>
    act(async () => {
      DeviceEventEmitter.emit(eventName, { handlerTag, ...getEvent(frame), ...states });
      await new Promise(requestAnimationFrame);
    });

  await emitEvent('onGestureHandlerStateChange', 0, {
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  await emitEvent('onGestureHandlerStateChange', 0, { oldState: State.BEGAN, state: State.ACTIVE });
  for (let frame = 1; frame <= frameCount; frame += 1) {
    await emitEvent('onGestureHandlerEvent', frame, { state: State.ACTIVE });
  }
  return (state: State) =>
    emitEvent('onGestureHandlerStateChange', frameCount, { oldState: State.ACTIVE, state });
}
