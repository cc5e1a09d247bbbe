import { BlendMode, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { toPixelPoint } from '@/domain/geometry';

import { createGradientPaint, createPaint, createPolygon, drawLump, type Painter } from './painter';
import type { SampleHold } from './sampleTypes';

const STREAK_COLORS = ['rgba(58,68,84,0.45)', 'rgba(206,140,70,0.4)', 'rgba(226,210,180,0.3)'];
const BUSH_COLORS = ['#2F4A2A', '#3F5F33', '#557442'];

// Copies the noise's red channel to all three, opaque.
// prettier-ignore
const GRAYSCALE_MATRIX = [
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  0, 0, 0, 0, 1,
];

export function drawGrain(canvas: SkCanvas, frequencyX: number, frequencyY: number): void {
  const paint = Skia.Paint();
  paint.setShader(Skia.Shader.MakeFractalNoise(frequencyX, frequencyY, 4, 1, 0, 0));
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX));
  paint.setBlendMode(BlendMode.SoftLight);
  canvas.drawPaint(paint);
}

/** A thin, jagged, roughly horizontal shadow. */
function drawBreak(painter: Painter): void {
  const { canvas, random } = painter;
  const upperEdge = [[random(-0.1, 0.9), random(0.05, 0.95)]];
  for (let index = 0; index < 8; index += 1) {
    const [x, y] = upperEdge[index];
    upperEdge.push([x + random(0.01, 0.05), y + random(-0.006, 0.004)]);
  }
  const lowerEdge = upperEdge.slice(1, -1).map(([x, y]) => [x, y + random(0.001, 0.006)]);
  canvas.drawPath(
    createPolygon(painter, [...upperEdge, ...lowerEdge.reverse()]),
    createPaint('rgba(30,24,20,0.45)', 1),
  );
}

export function drawCrag(painter: Painter, holds: SampleHold[]): void {
  const { canvas, random, width, height } = painter;
  canvas.drawPaint(
    createGradientPaint({ x: 0, y: 0 }, { x: width / 3, y: height }, [
      '#7E8590',
      '#A08B6E',
      '#83725C',
    ]),
  );
  for (let index = 0; index < 36; index += 1) {
    const streak = {
      x: random(-40, width),
      y: random(-400, height * 0.5),
      width: random(25, 110),
      height: random(600, 1500),
    };
    canvas.drawOval(streak, createPaint(STREAK_COLORS[index % STREAK_COLORS.length], 12));
  }
  for (let index = 0; index < 34; index += 1) drawBreak(painter);
  for (const hold of holds) {
    const radius = hold.size * width;
    drawLump(painter, toPixelPoint(hold, painter), radius * 0.8, radius * 0.4, '#CFC6B6');
  }
  drawGrain(canvas, 0.02, 0.03);

  const skyline = Array.from({ length: 21 }, (_, index) => [
    1 - index / 20,
    0.03 + index * 0.002 + random(0, 0.014),
  ]);
  canvas.drawPath(
    createPolygon(painter, [[0, 0], [1, 0], ...skyline]),
    createGradientPaint({ x: 0, y: 0 }, { x: 0, y: height * 0.09 }, ['#5FA3E0', '#C5E0F5']),
  );
  for (let index = 0; index < 260; index += 1) {
    const paint = createPaint(BUSH_COLORS[index % BUSH_COLORS.length], 1.5);
    canvas.drawCircle(random(0, width), height - random() * random(0, 70), random(8, 26), paint);
  }
}
