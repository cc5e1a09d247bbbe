import { type SkCanvas, Skia, type SkImage, StrokeCap } from '@shopify/react-native-skia';

import { buildPoseSequence, getPoseFrame } from '@/canvas/shapes/poseFrames';
import type { Skeleton } from '@/canvas/skeleton/types';
import { editBeta } from '@/domain/edits/betas';
import { addMediaItem } from '@/domain/edits/media';
import { clamp, getBounds, interpolatePoint } from '@/domain/geometry';
import { getMoveIndexAtTime } from '@/domain/moveTimes';
import { isHand } from '@/domain/pose';
import { type Beta, type Climb, LIMBS, type Point, type Rect } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { createTaskContext } from '@/services/longTask';
import { createSurface, readRgbaPixels, renderImage } from '@/services/offscreen';
import type { VideoFrame } from '@/services/VideoEncoder';
import { createMediaFilePath } from '@/storage/mediaFiles';

import { createPaint } from './painter';

const SIZE = { width: 480, height: 640 };
const FRAME_RATE = 10;
const START_TIME_MS = 600;
const END_PADDING_MS = 600;
const MOTION_DURATION_MS = 700;
/** Each beta takes these in turn from its own offset, so that two videos differ in pace. */
const MOVE_DURATIONS_MS = [1200, 900, 2000, 1000, 1500];
const COLORS = { skin: '#C68B62', shirt: '#F2A007', trousers: '#27405E', shoes: '#15151A' };

/** A line with round ends, in frame pixels. */
interface BodyPart {
  from: Point;
  to: Point;
  width: number;
  color: string;
}

/** In drawing order. `scale` is in frame pixels per canvas pixel. */
function buildBody(skeleton: Skeleton, bodyHeight: number, scale: number): BodyPart[] {
  const buildPart = (from: Point, to: Point, width: number, color: string): BodyPart => ({
    from: { x: from.x * scale, y: from.y * scale },
    to: { x: to.x * scale, y: to.y * scale },
    width: width * bodyHeight * scale,
    color,
  });
  const { neck, pelvis } = skeleton;
  const head = interpolatePoint(pelvis, neck, 1.3);
  const limbParts = LIMBS.flatMap((limb) => {
    const { root, joint, end } = skeleton[limb];
    return isHand(limb)
      ? [
          buildPart(joint, end, 0.04, COLORS.skin),
          buildPart(root, joint, 0.05, COLORS.skin),
          buildPart(neck, interpolatePoint(root, joint, 0.25), 0.065, COLORS.shirt),
        ]
      : [
          buildPart(root, joint, 0.085, COLORS.trousers),
          buildPart(joint, end, 0.055, COLORS.trousers),
          buildPart(interpolatePoint(joint, end, 0.88), end, 0.06, COLORS.shoes),
        ];
  });
  return [
    ...limbParts,
    buildPart(
      interpolatePoint(pelvis, neck, 0.25),
      interpolatePoint(pelvis, neck, 0.82),
      0.17,
      COLORS.shirt,
    ),
    buildPart(interpolatePoint(neck, head, 0.85), head, 0.115, COLORS.shoes),
  ];
}

function getBodyBounds(parts: BodyPart[]): Rect {
  const padding = Math.max(...parts.map(({ width }) => width)) / 2 + 2;
  return getBounds(
    parts.flatMap(({ from, to }) => [from, to]),
    padding,
  );
}

function drawBody(
  canvas: SkCanvas,
  fromBody: BodyPart[],
  toBody: BodyPart[],
  progress: number,
): void {
  toBody.forEach((part, index) => {
    const from = interpolatePoint(fromBody[index].from, part.from, progress);
    const to = interpolatePoint(fromBody[index].to, part.to, progress);
    const paint = createPaint(part.color);
    paint.setStrokeWidth(part.width);
    paint.setStrokeCap(StrokeCap.Round);
    canvas.drawLine(from.x, from.y, to.x, to.y, paint);
    paint.dispose();
  });
}

interface SampleClip {
  wall: SkImage;
  bodies: BodyPart[][];
  moveTimesMs: number[];
  durationMs: number;
}

async function encodeClip(
  { videoEncoder }: AppServices,
  { wall, bodies, moveTimesMs, durationMs }: SampleClip,
  path: string,
): Promise<void> {
  const surface = createSurface(Skia, SIZE);
  const canvas = surface.getCanvas();

  async function renderFrame(frameIndex: number): Promise<VideoFrame> {
    const timeMs = (frameIndex * 1000) / FRAME_RATE;
    const moveIndex = getMoveIndexAtTime(moveTimesMs, timeMs);
    const [fromBody, toBody] = [bodies[Math.max(0, moveIndex - 1)], bodies[moveIndex]];
    const progress = 1 - (moveTimesMs[moveIndex] - timeMs) / MOTION_DURATION_MS;
    const isMoving = progress > 0 && progress <= 1;
    if (isMoving || frameIndex === 0) {
      canvas.drawImage(wall, 0, 0);
      drawBody(canvas, fromBody, toBody, clamp(progress, 0, 1));
    }
    return {
      isSceneCut: frameIndex === 0,
      dirtyRects: isMoving
        ? toBody.map((part, index) => getBodyBounds([fromBody[index], part]))
        : [],
      readPixels: (area) => readRgbaPixels(canvas, area),
    };
  }

  const frameCount = (durationMs * FRAME_RATE) / 1000;
  const source = { size: SIZE, frameRate: FRAME_RATE, frameCount, renderFrame };
  await videoEncoder.encodeVideo(source, path, createTaskContext());
  surface.dispose();
}

async function addBetaVideo(
  services: AppServices,
  climb: Climb,
  betaIndex: number,
  wall: SkImage,
): Promise<Climb> {
  const beta = climb.betas[betaIndex];
  const sequence = buildPoseSequence(climb, beta.moves);
  const bodies = beta.moves.map((_, index) =>
    buildBody(
      getPoseFrame(sequence, index).skeleton,
      sequence.bodyHeight,
      SIZE.width / climb.photoWidth,
    ),
  );
  const moveTimesMs = [START_TIME_MS];
  for (let index = 1; index < bodies.length; index += 1) {
    const moveDurationMs = MOVE_DURATIONS_MS[(index + betaIndex) % MOVE_DURATIONS_MS.length];
    moveTimesMs.push(moveTimesMs[index - 1] + moveDurationMs);
  }
  const durationMs = moveTimesMs[bodies.length - 1] + END_PADDING_MS;
  const uri = createMediaFilePath(services, climb.mediaDirectory, 'mp4');
  await encodeClip(services, { wall, bodies, moveTimesMs, durationMs }, uri);

  const videoId = `${beta.id}-video`;
  const moves = beta.moves.map((move, index) => {
    const { x, y, width, height } = getBodyBounds(bodies[index]);
    const videoRect = {
      x: x / SIZE.width,
      y: y / SIZE.height,
      width: width / SIZE.width,
      height: height / SIZE.height,
    };
    return { ...move, videoTimeMs: moveTimesMs[index], videoRect };
  });
  const linkedBeta: Beta = { ...beta, videoId, moves };
  return addMediaItem(
    editBeta(climb, beta.id, () => linkedBeta),
    {
      id: videoId,
      kind: 'video',
      uri,
      durationMs,
      title: `${beta.name} send`,
      createdAt: climb.createdAt,
    },
  );
}

/** Draws a video of each beta and links it. `drawWall` draws in the climb's canvas pixels. */
export async function addSampleVideos(
  services: AppServices,
  climb: Climb,
  drawWall: (canvas: SkCanvas) => void,
): Promise<Climb> {
  const wall = renderImage(Skia, SIZE, (canvas) => {
    canvas.scale(SIZE.width / climb.photoWidth, SIZE.width / climb.photoWidth);
    drawWall(canvas);
  });
  let linkedClimb = climb;
  for (const betaIndex of climb.betas.keys()) {
    linkedClimb = await addBetaVideo(services, linkedClimb, betaIndex, wall);
  }
  wall.dispose();
  return linkedClimb;
}
