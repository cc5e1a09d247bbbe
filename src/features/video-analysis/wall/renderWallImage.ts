import type {
  BlendMode,
  BlurStyle,
  ClipOp,
  PaintStyle,
  SkCanvas,
  SkImage,
  SkPaint,
  StrokeCap,
} from '@shopify/react-native-skia';

import {
  composeProjections,
  createScaling,
  type Projection,
  projectPixelPoint,
} from '@/domain/projection';
import type { Rect } from '@/domain/types';
import { drawClipped, drawInBands } from '@/services/drawInBands';
import type { SkiaApi } from '@/services/DrawingContext';
import { limitSize } from '@/services/ImageProcessor';
import type { Checkpoint } from '@/services/longTask';
import { createSurface } from '@/services/offscreen';
import type { VideoReader } from '@/services/VideoFrames';
import { MAX_PHOTO_SIDE } from '@/storage/photos';
import { wallColors } from '@/theme/colors';
import { drawProjectedImage } from '@/vision/drawProjectedImage';

import {
  getMaskBounds,
  getWallBounds,
  isCameraStill,
  listMaskSegments,
  MASK_RADIUS_TORSOS,
  selectWallFrames,
  type WallFrame,
} from './wallLayout';
import type { PoseSample, PoseTrack } from '../tracking/types';

const FRAME_SIDE = 1920;
const MASK_BLUR_TORSOS = 0.08;

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const ERASE_BLEND_MODE: BlendMode.DstOut = 8;
const MINIMUM_BLEND_MODE: BlendMode.Darken = 16;
const MAXIMUM_BLEND_MODE: BlendMode.Lighten = 17;
const DIFFERENCE_CLIP: ClipOp.Difference = 0;
const NORMAL_BLUR: BlurStyle.Normal = 0;
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;

export interface WallImage {
  /** The caller disposes it. */
  image: SkImage;
  /** From the pixels of the track's reference frame to those of `image`. */
  projection: Projection;
}

function eraseClimber(skia: SkiaApi, canvas: SkCanvas, sample: PoseSample): void {
  const builder = skia.PathBuilder.Make();
  for (const [from, to] of listMaskSegments(sample)) {
    builder.moveTo(from.x, from.y).lineTo(to.x, to.y);
  }
  const path = builder.build();
  const blur = skia.MaskFilter.MakeBlur(NORMAL_BLUR, MASK_BLUR_TORSOS * sample.torsoLength, true);
  const paint = createBlendPaint(skia, ERASE_BLEND_MODE);
  paint.setStyle(STROKE_STYLE);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeWidth(2 * MASK_RADIUS_TORSOS * sample.torsoLength);
  paint.setMaskFilter(blur);
  canvas.drawPath(path, paint);
  for (const resource of [paint, blur, path, builder]) resource.dispose();
}

function createBlendPaint(skia: SkiaApi, blendMode: BlendMode): SkPaint {
  const paint = skia.Paint();
  paint.setBlendMode(blendMode);
  return paint;
}

/** Draws the median of each channel: max(min(a, b), min(max(a, b), c)). */
function drawMedian(skia: SkiaApi, canvas: SkCanvas, [a, b, c]: SkImage[]): void {
  const minimum = createBlendPaint(skia, MINIMUM_BLEND_MODE);
  const maximum = createBlendPaint(skia, MAXIMUM_BLEND_MODE);
  canvas.drawImage(a, 0, 0);
  canvas.drawImage(b, 0, 0, maximum);
  canvas.drawImage(c, 0, 0, minimum);
  canvas.saveLayer(maximum);
  canvas.drawImage(a, 0, 0);
  canvas.drawImage(b, 0, 0, minimum);
  canvas.restore();
  minimum.dispose();
  maximum.dispose();
}

/** The reference frame, with the climber and any area outside it filled in from other frames. */
export async function renderWallImage(
  skia: SkiaApi,
  video: VideoReader,
  track: PoseTrack,
  checkpoint: Checkpoint,
): Promise<WallImage> {
  const { samples, frameSize } = track;
  const bounds = getWallBounds(track);
  const wallFrames = await selectWallFrames(track, bounds, checkpoint);
  const [referenceFrame] = await video.readFrames([samples[0].timeMs], FRAME_SIDE);
  const frameScale = referenceFrame.width() / frameSize.width;
  const size = limitSize(
    { width: bounds.width * frameScale, height: bounds.height * frameScale },
    MAX_PHOTO_SIDE,
  );
  const scale = size.width / bounds.width;
  const projection = createScaling(scale, { x: -bounds.x * scale, y: -bounds.y * scale });
  const surface = createSurface(skia, size);
  const canvas = surface.getCanvas();
  const snapshots: SkImage[] = [];

  function toImageRect({ x, y, width, height }: Rect): Rect {
    return {
      ...projectPixelPoint(projection, { x, y }),
      width: width * scale,
      height: height * scale,
    };
  }

  function drawArea(area: Rect, draw: () => void): Promise<void> {
    return drawInBands(canvas, toImageRect(area), draw, checkpoint);
  }

  function drawFrame(frame: SkImage, sample: PoseSample): void {
    drawProjectedImage(
      canvas,
      frame,
      composeProjections(createScaling(1 / frameScale), sample.projection, projection),
    );
  }

  /** A layer is slow, so only the bounds of the mask get one. */
  function drawMaskedFrame(frame: SkImage, sample: PoseSample): void {
    const maskBounds = toImageRect(getMaskBounds(sample));
    drawClipped(canvas, maskBounds, () => drawFrame(frame, sample), DIFFERENCE_CLIP);
    drawClipped(canvas, maskBounds, () => {
      canvas.saveLayer();
      drawFrame(frame, sample);
      canvas.concat(projection);
      eraseClimber(skia, canvas, sample);
      canvas.restore();
    });
  }

  async function drawWithoutClimber({ sample, area }: WallFrame): Promise<void> {
    const isReference = sample === samples[0];
    const [frame] = isReference
      ? [referenceFrame]
      : await video.readFrames([sample.timeMs], FRAME_SIDE);
    try {
      await drawArea(area, () => drawMaskedFrame(frame, sample));
    } finally {
      if (!isReference) frame.dispose();
    }
  }

  try {
    canvas.clear(skia.Color(wallColors.background));
    await drawArea(bounds, () => drawFrame(referenceFrame, samples[0]));
    for (const wallFrame of wallFrames.toReversed()) await drawWithoutClimber(wallFrame);

    // A median also removes other people who move. With parallax, it would remove small holds.
    if (isCameraStill(track)) {
      snapshots.push(surface.makeImageSnapshot());
      for (const sample of [samples[samples.length >> 1], samples[samples.length - 1]]) {
        await drawWithoutClimber({ sample, area: bounds });
        snapshots.push(surface.makeImageSnapshot());
      }
      await drawArea(bounds, () => drawMedian(skia, canvas, snapshots));
    }
    return { image: surface.makeImageSnapshot(), projection };
  } finally {
    for (const resource of [...snapshots, referenceFrame, surface]) resource.dispose();
  }
}
