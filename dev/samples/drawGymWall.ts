import { getDistance, toPixelPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';

import { createGradientPaint, createPaint, createPolygon, drawLump, type Painter } from './painter';
import type { SampleHold } from './sampleTypes';

const ROUTE_COLOR = '#D6336C';
const OTHER_COLORS = ['#F2B705', '#2F7FD1', '#3FA34D', '#2B2B30', '#EFEDE6', '#F07C23'];
const MAT_TOP = 0.94;
const BOLT_HOLE_SPACING = 60;

// prettier-ignore
const PANELS = [
  { color: '#C9A877', corners: [[0, 0], [1, 0], [1, 1], [0, 1]] },
  { color: '#4A5560', corners: [[0.12, 0], [0.9, 0], [0.96, 0.45], [0.84, 1], [0.1, 1], [0.2, 0.5]] },
  { color: '#56626E', corners: [[0.2, 0.5], [0.96, 0.45], [0.84, 1], [0.1, 1]] },
  { color: '#3F4953', corners: [[0.12, 0], [0.9, 0], [0.2, 0.5]] },
];

// prettier-ignore
const VOLUME_FACES = [
  { color: '#8C98A3', corners: [[0.74, 0.52], [0.83, 0.62], [0.68, 0.67]] },
  { color: '#6B7783', corners: [[0.74, 0.52], [0.9, 0.66], [0.83, 0.62]] },
  { color: '#303840', corners: [[0.68, 0.67], [0.83, 0.62], [0.9, 0.66]] },
  { color: '#7D8994', corners: [[0.26, 0.14], [0.3, 0.25], [0.19, 0.29]] },
  { color: '#5E6A75', corners: [[0.26, 0.14], [0.38, 0.27], [0.3, 0.25]] },
  { color: '#272E35', corners: [[0.19, 0.29], [0.3, 0.25], [0.38, 0.27]] },
];

function drawPlasticHold(
  painter: Painter,
  center: Point,
  radius: number,
  color: string,
  isTall: boolean,
): void {
  drawLump(
    painter,
    center,
    radius * (isTall ? 0.55 : 0.95),
    radius * (isTall ? 0.95 : 0.62),
    color,
  );
  painter.canvas.drawCircle(center.x, center.y, 3.5, createPaint('rgba(0,0,0,0.6)'));
}

export function drawGymWall(painter: Painter, holds: SampleHold[]): void {
  const { canvas, random, width, height } = painter;
  for (const { color, corners } of PANELS) {
    canvas.drawPath(createPolygon(painter, corners), createPaint(color));
  }
  const holePaint = createPaint('rgba(0,0,0,0.35)');
  for (let y = BOLT_HOLE_SPACING / 2; y < height; y += BOLT_HOLE_SPACING) {
    for (let x = BOLT_HOLE_SPACING / 2; x < width; x += BOLT_HOLE_SPACING) {
      canvas.drawCircle(x, y, 2.5, holePaint);
    }
  }
  for (const { color, corners } of VOLUME_FACES) {
    canvas.drawPath(createPolygon(painter, corners), createPaint(color));
  }

  const occupiedPoints = holds.map((hold) => toPixelPoint(hold, painter));
  holds.forEach(({ type, size }, index) => {
    drawPlasticHold(
      painter,
      occupiedPoints[index],
      size * width * 0.85,
      ROUTE_COLOR,
      type === 'pinch' || type === 'sidepull',
    );
  });
  for (let attempt = 0; attempt < 120; attempt += 1) {
    const center = { x: random(30, width - 30), y: random(30, height * 0.9) };
    if (occupiedPoints.some((point) => getDistance(point, center) < 115)) continue;
    occupiedPoints.push(center);
    drawPlasticHold(
      painter,
      center,
      random(14, 42),
      OTHER_COLORS[attempt % OTHER_COLORS.length],
      random() < 0.3,
    );
  }

  const matY = height * MAT_TOP;
  canvas.drawRect(
    { x: 0, y: matY, width, height },
    createGradientPaint({ x: 0, y: matY }, { x: 0, y: height }, ['#16243D', '#2C4875']),
  );
}
