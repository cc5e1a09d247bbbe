import type {
  PaintStyle,
  SkCanvas,
  SkPaint,
  SkPath,
  SkPicture,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Point } from '@/domain/types';
import { type DrawingContext, REFERENCE_FONT_SIZE } from '@/services/DrawingContext';

import { drawCenteredParagraph, drawCenteredText, needsShaping } from './drawText';
import { recordPicture } from './recordPicture';
import { getPlacementMatrix, getSymbolKey, resolveSymbolShapes } from '../shapes/symbols';
import type { LayerShape, ParagraphShape, PlainShape, Shape, SymbolShape } from '../shapes/types';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

const MAX_CACHED_PICTURE_COUNT = 2000;

/** What the shapes of one `drawShapes` call share. */
interface DrawPass {
  canvas: SkCanvas;
  drawing: DrawingContext;
  fillPaint: SkPaint;
  strokePaint: SkPaint;
  /** By `lines`, since a stroke and its outline use the same path. */
  polylinePaths: Map<Point[][], SkPath>;
}

function getSvgPath({ skia, svgPaths }: DrawingContext, pathData: string): SkPath {
  'worklet';
  const path = svgPaths.get(pathData) ?? skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData "${pathData}" is not a valid path`);
  svgPaths.set(pathData, path);
  return path;
}

function getPolylinePath({ drawing, polylinePaths }: DrawPass, lines: Point[][]): SkPath {
  'worklet';
  const cachedPath = polylinePaths.get(lines);
  if (cachedPath) return cachedPath;
  const builder = drawing.skia.PathBuilder.Make();
  for (const line of lines) builder.addPoly(line, false);
  const path = builder.build();
  builder.dispose();
  polylinePaths.set(lines, path);
  return path;
}

function drawGeometry(pass: DrawPass, shape: PlainShape, paint: SkPaint, color: string): void {
  'worklet';
  const { canvas, drawing } = pass;
  let parsedColor = drawing.colors.get(color);
  if (!parsedColor) {
    parsedColor = drawing.skia.Color(color);
    drawing.colors.set(color, parsedColor);
  }
  paint.setColor(parsedColor);
  if (shape.opacity !== undefined) paint.setAlphaf(shape.opacity);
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
      return canvas.drawPath(getSvgPath(drawing, shape.pathData), paint);
    case 'polylines':
      return canvas.drawPath(getPolylinePath(pass, shape.lines), paint);
  }
}

/** `localScale` is the canvas's current scale, which the stroke's lengths must not take. */
function strokeAndFill(pass: DrawPass, shape: PlainShape, localScale: number): void {
  'worklet';
  const { fillPaint, strokePaint } = pass;
  const { stroke, fill } = shape;
  if (stroke) {
    const { skia } = pass.drawing;
    const dashLength = (shape.dashLength ?? 0) / localScale;
    const dashEffect = dashLength > 0 ? skia.PathEffect.MakeDash([dashLength, dashLength]) : null;
    if (dashEffect) strokePaint.setPathEffect(dashEffect);
    strokePaint.setStrokeWidth((shape.strokeWidth ?? 1) / localScale);
    drawGeometry(pass, shape, strokePaint, stroke);
    if (dashEffect) strokePaint.setPathEffect(null);
    dashEffect?.dispose();
  }
  if (fill) drawGeometry(pass, shape, fillPaint, fill);
}

function cachePicture(pass: DrawPass, key: string, draw: (pass: DrawPass) => void): SkPicture {
  'worklet';
  const { pictures } = pass.drawing;
  if (pictures.size > MAX_CACHED_PICTURE_COUNT) pictures.clear();
  const picture = recordPicture(pass.drawing, (canvas) => draw({ ...pass, canvas }));
  pictures.set(key, picture);
  return picture;
}

/** Shaping a paragraph is slow, and a zoom changes only its scale. */
function getParagraphPicture(pass: DrawPass, shape: ParagraphShape, scale: number): SkPicture {
  'worklet';
  const { text, fill, stroke, strokeWidth = 0, fontSize, opacity } = shape;
  const key = [fill, stroke, (strokeWidth / fontSize).toFixed(3), opacity, text].join();
  return (
    pass.drawing.pictures.get(key) ??
    cachePicture(pass, key, (picturePass) => strokeAndFill(picturePass, shape, scale))
  );
}

/** Paths and text are drawn around the origin, in their own units. */
function drawPlainShape(pass: DrawPass, shape: PlainShape): void {
  'worklet';
  const { kind } = shape;
  if (kind === 'circle' || kind === 'rect' || kind === 'polylines') {
    return strokeAndFill(pass, shape, 1);
  }
  const { canvas } = pass;
  const scale = kind === 'path' ? shape.scale : shape.fontSize / REFERENCE_FONT_SIZE;
  canvas.save();
  canvas.concat(getPlacementMatrix(shape, scale, kind === 'path' ? shape.rotation : 0));
  if (kind === 'paragraph' && needsShaping(shape.text)) {
    canvas.drawPicture(getParagraphPicture(pass, shape, scale));
  } else {
    strokeAndFill(pass, shape, scale);
  }
  canvas.restore();
}

function drawSymbol(pass: DrawPass, symbol: SymbolShape): void {
  'worklet';
  const { canvas, drawing } = pass;
  const key = getSymbolKey(symbol);
  const picture =
    drawing.pictures.get(key) ??
    cachePicture(pass, key, (picturePass) => {
      for (const shape of resolveSymbolShapes(symbol)) drawPlainShape(picturePass, shape);
    });
  canvas.save();
  canvas.concat(symbol.matrix);
  canvas.drawPicture(picture);
  canvas.restore();
}

function drawShape(pass: DrawPass, shape: PlainShape | SymbolShape): void {
  'worklet';
  if (shape.kind === 'symbol') drawSymbol(pass, shape);
  else drawPlainShape(pass, shape);
}

function drawLayer(pass: DrawPass, { bounds, opacity, shapes }: LayerShape): void {
  'worklet';
  // On a phone, saveLayer frees its copy of a plain rectangle before it reads it.
  const hostBounds = pass.drawing.skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
  pass.fillPaint.setAlphaf(opacity);
  pass.canvas.saveLayer(pass.fillPaint, hostBounds);
  hostBounds.dispose();
  for (const shape of shapes) drawShape(pass, shape);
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
  const pass: DrawPass = { canvas, drawing, fillPaint, strokePaint, polylinePaths: new Map() };
  for (const shape of shapes) {
    if (shape.kind === 'layer') drawLayer(pass, shape);
    else drawShape(pass, shape);
  }
  pass.polylinePaths.forEach((path) => path.dispose());
  fillPaint.dispose();
  strokePaint.dispose();
}
