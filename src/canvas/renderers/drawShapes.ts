import type {
  PaintStyle,
  SkCanvas,
  SkPaint,
  SkPath,
  SkPicture,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { type DrawingContext, REFERENCE_FONT_SIZE, type SkiaApi } from '@/services/DrawingContext';

import { drawCenteredParagraph, drawCenteredText } from './drawText';
import { recordPicture } from './recordPicture';
import {
  type LayerShape,
  type ParagraphShape,
  type PathShape,
  type PlainShape,
  type PolylinesShape,
  type Shape,
} from '../shapes/types';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

const MAX_PARAGRAPH_PICTURE_COUNT = 2000;

/** What the shapes of one `drawShapes` call share. */
interface DrawPass {
  canvas: SkCanvas;
  drawing: DrawingContext;
  fillPaint: SkPaint;
  strokePaint: SkPaint;
  /** By path commands or `lines`, since a stroke and its outline use the same path. */
  paths: Map<unknown, SkPath>;
}

function createPath(skia: SkiaApi, shape: PathShape | PolylinesShape): SkPath {
  'worklet';
  if (shape.kind === 'path') {
    const { pathData } = shape;
    const path =
      typeof pathData === 'string'
        ? skia.Path.MakeFromSVGString(pathData)
        : skia.Path.MakeFromCmds(pathData);
    if (!path) throw new Error(`pathData "${pathData}" is not a valid path`);
    return path;
  }
  const builder = skia.PathBuilder.Make();
  for (const line of shape.lines) builder.addPoly(line, false);
  const path = builder.build();
  builder.dispose();
  return path;
}

/** Paths and text are drawn around the origin in their own units; this scales those to pixels. */
function getLocalScale(shape: PlainShape): number {
  'worklet';
  if (shape.kind === 'text' || shape.kind === 'paragraph') {
    return shape.fontSize / REFERENCE_FONT_SIZE;
  }
  return shape.kind === 'path' ? shape.scale : 1;
}

function drawGeometry(
  { canvas, drawing, paths }: DrawPass,
  shape: PlainShape,
  paint: SkPaint,
): void {
  'worklet';
  switch (shape.kind) {
    case 'circle':
      return canvas.drawCircle(shape.x, shape.y, shape.radius, paint);
    case 'rect':
      return canvas.drawRRect(
        { rect: shape, rx: shape.cornerRadius, ry: shape.cornerRadius },
        paint,
      );
    case 'text':
      return drawCenteredText(canvas, drawing, shape.text, paint);
    case 'paragraph':
      return drawCenteredParagraph(canvas, drawing, shape.text, paint);
    case 'path':
    case 'polylines': {
      const key = shape.kind === 'path' ? shape.pathData : shape.lines;
      const cache: Map<unknown, SkPath> = typeof key === 'string' ? drawing.svgPaths : paths;
      const path = cache.get(key) ?? createPath(drawing.skia, shape);
      cache.set(key, path);
      return canvas.drawPath(path, paint);
    }
  }
}

function drawWithPaint(pass: DrawPass, shape: PlainShape, paint: SkPaint, color: string): void {
  'worklet';
  const { skia, colors } = pass.drawing;
  const parsedColor = colors.get(color) ?? skia.Color(color);
  colors.set(color, parsedColor);
  paint.setColor(parsedColor);
  if (shape.opacity !== undefined) paint.setAlphaf(shape.opacity);
  drawGeometry(pass, shape, paint);
}

function drawShape(pass: DrawPass, shape: PlainShape): void {
  'worklet';
  const { fillPaint, strokePaint } = pass;
  const { skia } = pass.drawing;
  if (shape.stroke) {
    const localScale = getLocalScale(shape);
    const dashLength = (shape.dashLength ?? 0) / localScale;
    const dashEffect = dashLength > 0 ? skia.PathEffect.MakeDash([dashLength, dashLength]) : null;
    if (dashEffect) strokePaint.setPathEffect(dashEffect);
    strokePaint.setStrokeWidth((shape.strokeWidth ?? 1) / localScale);
    drawWithPaint(pass, shape, strokePaint, shape.stroke);
    if (dashEffect) strokePaint.setPathEffect(null);
    dashEffect?.dispose();
  }
  if (shape.fill) drawWithPaint(pass, shape, fillPaint, shape.fill);
}

/** Laying out a paragraph is slow, and a zoom changes only its scale. */
function getParagraphPicture(pass: DrawPass, shape: ParagraphShape): SkPicture {
  'worklet';
  const { paragraphPictures } = pass.drawing;
  const { text, fill, stroke, strokeWidth = 0, fontSize, opacity } = shape;
  const key = [fill, stroke, (strokeWidth / fontSize).toFixed(3), opacity, text].join();
  if (paragraphPictures.size > MAX_PARAGRAPH_PICTURE_COUNT) paragraphPictures.clear();
  const picture =
    paragraphPictures.get(key) ??
    recordPicture(pass.drawing, (canvas) => drawShape({ ...pass, canvas }, shape));
  paragraphPictures.set(key, picture);
  return picture;
}

function hasSamePlacement(first: Shape | undefined, second: Shape | undefined): boolean {
  'worklet';
  return (
    first?.kind === 'path' &&
    second?.kind === 'path' &&
    first.x === second.x &&
    first.y === second.y &&
    first.scale === second.scale &&
    first.rotation === second.rotation
  );
}

/** Consecutive paths with one placement, such as the parts of a glyph, share one transform. */
function drawPlacedShape(pass: DrawPass, shape: PlainShape, previous?: Shape, next?: Shape): void {
  'worklet';
  if (shape.kind !== 'path' && shape.kind !== 'text' && shape.kind !== 'paragraph') {
    return drawShape(pass, shape);
  }
  const { canvas } = pass;
  if (!hasSamePlacement(previous, shape)) {
    const scale = getLocalScale(shape);
    canvas.save();
    canvas.translate(shape.x, shape.y);
    if (shape.kind === 'path' && shape.rotation !== 0) canvas.rotate(shape.rotation, 0, 0);
    canvas.scale(scale, scale);
  }
  if (shape.kind === 'paragraph') canvas.drawPicture(getParagraphPicture(pass, shape));
  else drawShape(pass, shape);
  if (!hasSamePlacement(shape, next)) canvas.restore();
}

function drawLayer(pass: DrawPass, { bounds, opacity, shapes }: LayerShape): void {
  'worklet';
  pass.fillPaint.setAlphaf(opacity);
  pass.canvas.saveLayer(pass.fillPaint, bounds);
  shapes.forEach((shape, index) =>
    drawPlacedShape(pass, shape, shapes[index - 1], shapes[index + 1]),
  );
  pass.canvas.restore();
}

export function drawShapes(canvas: SkCanvas, drawing: DrawingContext, shapes: Shape[]): void {
  'worklet';
  const fillPaint = drawing.skia.Paint();
  fillPaint.setAntiAlias(true);
  const strokePaint = fillPaint.copy();
  strokePaint.setStyle(STROKE_STYLE);
  strokePaint.setStrokeCap(ROUND_CAP);
  strokePaint.setStrokeJoin(ROUND_JOIN);
  const pass: DrawPass = { canvas, drawing, fillPaint, strokePaint, paths: new Map() };
  shapes.forEach((shape, index) => {
    if (shape.kind === 'layer') drawLayer(pass, shape);
    else drawPlacedShape(pass, shape, shapes[index - 1], shapes[index + 1]);
  });
  pass.paths.forEach((path) => path.dispose());
  fillPaint.dispose();
  strokePaint.dispose();
}
