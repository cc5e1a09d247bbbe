import {
  BlurStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  TileMode,
} from '@shopify/react-native-skia';

import { interpolatePoint } from '@/domain/geometry';
import type { Random } from '@/domain/random';
import type { Point, Size } from '@/domain/types';

export interface Painter extends Size {
  canvas: SkCanvas;
  random: Random;
}

export function createPaint(color: string, blurSigma = 0): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (blurSigma > 0) {
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  }
  return paint;
}

export function createGradientPaint(from: Point, to: Point, colors: string[]): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      from,
      to,
      colors.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    ),
  );
  return paint;
}

/** `corners` are normalised [x, y] pairs. */
export function createPolygon({ width, height }: Size, corners: number[][]): SkPath {
  return Skia.PathBuilder.Make()
    .addPoly(
      corners.map(([x, y]) => ({ x: x * width, y: y * height })),
      true,
    )
    .build();
}

/** A smooth, irregular outline around the origin. */
function createBlob(random: Random, radiusX: number, radiusY: number): SkPath {
  const points = Array.from({ length: 7 }, (_, index) => {
    const angle = ((index + random(-0.25, 0.25)) / 7) * 2 * Math.PI;
    const distance = random(0.8, 1.25);
    return { x: Math.cos(angle) * radiusX * distance, y: Math.sin(angle) * radiusY * distance };
  });
  const midpoints = points.map((point, index) =>
    interpolatePoint(point, points[(index + 1) % 7], 0.5),
  );
  const builder = Skia.PathBuilder.Make().moveTo(midpoints[6].x, midpoints[6].y);
  points.forEach(({ x, y }, index) => builder.quadTo(x, y, midpoints[index].x, midpoints[index].y));
  return builder.build();
}

/** A lump lit from above, with its shadow. `center` and the radii are in pixels. */
export function drawLump(
  { canvas, random }: Painter,
  center: Point,
  radiusX: number,
  radiusY: number,
  color: string,
): void {
  const outline = createBlob(random, radiusX, radiusY);
  canvas.save();
  canvas.translate(center.x + radiusY * 0.15, center.y + radiusY * 0.4);
  canvas.drawPath(outline, createPaint('rgba(20,14,8,0.5)', radiusY * 0.22));
  canvas.translate(-radiusY * 0.15, -radiusY * 0.4);
  canvas.drawPath(outline, createPaint(color));
  const shading = ['rgba(255,255,255,0.55)', 'rgba(128,128,128,0)', 'rgba(0,0,0,0.35)'];
  canvas.drawPath(
    outline,
    createGradientPaint({ x: 0, y: -radiusY }, { x: 0, y: radiusY }, shading),
  );
  canvas.restore();
}
