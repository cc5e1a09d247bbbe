import type { SkPicture } from '@shopify/react-native-skia';

import type { DrawingContext } from '@/services/DrawingContext';

import { drawShapes } from './drawShapes';
import type { Shape } from '../shapes/types';

/** Larger than any canvas, since a hanging limb or a label can reach past its edge. */
const RECORDING_BOUNDS = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };

export function recordShapes(drawing: DrawingContext, shapes: Shape[]): SkPicture {
  'worklet';
  const recorder = drawing.skia.PictureRecorder();
  drawShapes(recorder.beginRecording(RECORDING_BOUNDS), drawing, shapes);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
