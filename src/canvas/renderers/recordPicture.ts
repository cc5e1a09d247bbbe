import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { DrawingContext } from '@/services/DrawingContext';

/** Larger than any canvas, since a hanging limb or a label can reach past its edge. */
const RECORDING_BOUNDS = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };

export function recordPicture(
  { skia }: DrawingContext,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording(RECORDING_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
