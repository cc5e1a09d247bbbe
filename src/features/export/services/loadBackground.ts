import type { SkImage } from '@shopify/react-native-skia';

import { drawDetailPhoto } from '@/canvas/detail-photos/drawDetailPhoto';
import { planDecoding, type PlannedPhoto } from '@/canvas/detail-photos/planDecoding';
import { type DetailWall, getPixelBounds, getPlacedLength } from '@/domain/detailPhotos';
import { getCanvasSize, toNormalizedPoint } from '@/domain/geometry';
import type { DetailPhoto, Rect, Size } from '@/domain/types';
import { toJpegDataUri } from '@/services/base64';
import { drawInBands } from '@/services/drawInBands';
import { limitSize } from '@/services/ImageProcessor';
import { createCheckpoint } from '@/services/longTask';
import { renderJpegAsync } from '@/services/offscreen';
import { loadImage } from '@/storage/loadImage';
import { loadReducedImage, readProcessedPhoto } from '@/storage/readProcessedPhoto';

import { intersectPixels } from '../rules/cropGeometry';
import type { ExportRuntime } from '../types';
import { waitForNativeCall } from './waitForNativeCall';

// These keep a PDF with twelve detail photos small enough to send.
const MAX_RECTIFIED_SIDE = 900;
const RECTIFIED_JPEG_QUALITY = 0.75;

export interface BackgroundRequest {
  climb: DetailWall;
  /** In canvas pixels. It may reach past the canvas. */
  crop: Rect;
  /** The most pixels that the cropped wall photo has on its longer side. */
  maxSide: number;
  /** Output pixels per canvas pixel in the closest view, which sizes the detail photos. */
  detailScale: number;
}

export interface CroppedPhoto<Content> {
  content: Content;
  /** The canvas pixels that it shows. */
  area: Rect;
}

interface Background<WallContent, DetailContent> {
  canvasSize: Size;
  /** Null for a blank canvas or a missing or damaged photo. */
  photo: CroppedPhoto<WallContent> | null;
  /** Those inside the crop, in drawing order. `content` is null for a missing or damaged file. */
  details: { photo: DetailPhoto; content: DetailContent | null }[];
}

export type ImageBackground = Background<SkImage, SkImage>;
/** Its contents are data URIs. A detail photo must be clipped to its corners. */
export type SvgBackground = Background<string, CroppedPhoto<string>>;

function getCropArea({ climb, crop }: BackgroundRequest): Rect {
  return intersectPixels(crop, { x: 0, y: 0, ...getCanvasSize(climb) });
}

async function cropWallPhoto<Content>(
  { services }: ExportRuntime,
  request: BackgroundRequest,
  readContent: (path: string) => Promise<Content | null>,
): Promise<CroppedPhoto<Content> | null> {
  const { climb, maxSide } = request;
  if (!climb.photoUri) return null;
  const canvasSize = getCanvasSize(climb);
  const area = getCropArea(request);
  const crop = {
    ...toNormalizedPoint(area, canvasSize),
    width: area.width / canvasSize.width,
    height: area.height / canvasSize.height,
  };
  const content = await readProcessedPhoto(
    services,
    climb.photoUri,
    { crop, maxSide },
    readContent,
  );
  return content === null ? null : { content, area };
}

function planVisibleDetails(request: BackgroundRequest): PlannedPhoto[] {
  const { climb, detailScale } = request;
  return planDecoding(
    climb.detailPhotos,
    getCanvasSize(climb),
    getCropArea(request),
    detailScale,
  ).filter(({ isVisible }) => isVisible);
}

function loadDetailImage(
  { services, drawing }: ExportRuntime,
  { photo, maxSide }: PlannedPhoto,
  signal: AbortSignal,
): Promise<SkImage | null> {
  const call = loadReducedImage(drawing.skia, services, photo.uri, maxSide);
  return waitForNativeCall(services.clock, call, signal, (image) => image?.dispose());
}

/** SVG has no perspective transform, so the photo is resampled along the canvas's axes. */
async function rectifyDetailPhoto(
  runtime: ExportRuntime,
  request: BackgroundRequest,
  plannedPhoto: PlannedPhoto,
  signal: AbortSignal,
): Promise<CroppedPhoto<string> | null> {
  const image = await loadDetailImage(runtime, plannedPhoto, signal);
  if (!image) return null;
  const { photo, maxSide } = plannedPhoto;
  const canvasSize = getCanvasSize(request.climb);
  const area = intersectPixels(getPixelBounds(photo, canvasSize), getCropArea(request));
  const scale = Math.min(request.detailScale, maxSide / getPlacedLength(photo, canvasSize));
  const size = limitSize(
    { width: area.width * scale, height: area.height * scale },
    MAX_RECTIFIED_SIDE,
  );
  const checkpoint = createCheckpoint({ signal, onProgress: () => undefined });
  try {
    const bytes = await renderJpegAsync(
      runtime.drawing.skia,
      size,
      RECTIFIED_JPEG_QUALITY,
      (canvas) => {
        const drawPhoto = (): void => {
          canvas.scale(size.width / area.width, size.height / area.height);
          canvas.translate(-area.x, -area.y);
          drawDetailPhoto(canvas, image, photo, canvasSize);
        };
        return drawInBands(canvas, { x: 0, y: 0, ...size }, drawPhoto, checkpoint);
      },
    );
    return { content: toJpegDataUri(bytes), area };
  } finally {
    image.dispose();
  }
}

export async function loadSvgBackground(
  runtime: ExportRuntime,
  request: BackgroundRequest,
  signal: AbortSignal,
): Promise<SvgBackground> {
  const { clock, files } = runtime.services;
  const call = cropWallPhoto(runtime, request, async (path) =>
    toJpegDataUri(await files.readBytes(path)),
  );
  const photo = await waitForNativeCall(clock, call, signal);
  const details: SvgBackground['details'] = [];
  for (const plannedPhoto of planVisibleDetails(request)) {
    const content = await rectifyDetailPhoto(runtime, request, plannedPhoto, signal);
    details.push({ photo: plannedPhoto.photo, content });
  }
  return { canvasSize: getCanvasSize(request.climb), photo, details };
}

export function disposeBackground({ photo, details }: ImageBackground): void {
  photo?.content.dispose();
  for (const { content } of details) content?.dispose();
}

/** The caller passes the result to `disposeBackground`. */
export async function loadImageBackground(
  runtime: ExportRuntime,
  request: BackgroundRequest,
  signal: AbortSignal,
): Promise<ImageBackground> {
  const { services, drawing } = runtime;
  const call = cropWallPhoto(runtime, request, (path) =>
    loadImage(drawing.skia, services.files, path),
  );
  const photo = await waitForNativeCall(services.clock, call, signal, (latePhoto) =>
    latePhoto?.content.dispose(),
  );
  const background: ImageBackground = {
    canvasSize: getCanvasSize(request.climb),
    photo,
    details: [],
  };
  try {
    for (const plannedPhoto of planVisibleDetails(request)) {
      const content = await loadDetailImage(runtime, plannedPhoto, signal);
      background.details.push({ photo: plannedPhoto.photo, content });
    }
    return background;
  } catch (error) {
    disposeBackground(background);
    throw error;
  }
}
