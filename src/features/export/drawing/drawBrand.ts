import type { SkCanvas } from '@shopify/react-native-skia';

import { drawShapes } from '@/canvas/renderers/drawShapes';
import type { Shape } from '@/canvas/shapes/types';
import type { Rect } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { strings } from '@/strings';
import { BRAND_MARK } from '@/theme/brandMark';
import { lightColors, wallColors } from '@/theme/colors';

// In the units of the mark, which is 100 × 100.
const BADGE = { x: -40, y: -28, width: 500, height: 156, cornerRadius: 78 };
const STROKE_WIDTH = 9;

const SCALE = 0.24;
const MARGIN_PIXELS = 14;

const MARK_SHAPES: Shape[] = [
  {
    kind: 'path',
    pathData: BRAND_MARK.pathData,
    x: 0,
    y: 0,
    scale: 1,
    rotation: 0,
    stroke: wallColors.foreground,
    strokeWidth: STROKE_WIDTH,
  },
  ...BRAND_MARK.circles.map((circle): Shape => ({
    kind: 'circle',
    ...circle,
    stroke: lightColors.accent,
    strokeWidth: STROKE_WIDTH,
  })),
];

/** A small badge with the app's mark and name, in the bottom right corner of `area`. */
export function drawBrand(canvas: SkCanvas, drawing: DrawingContext, area: Rect): void {
  canvas.save();
  canvas.translate(area.x + area.width - MARGIN_PIXELS, area.y + area.height - MARGIN_PIXELS);
  canvas.scale(SCALE, SCALE);
  canvas.translate(-BADGE.x - BADGE.width, -BADGE.y - BADGE.height);
  drawShapes(canvas, drawing, [
    { kind: 'rect', ...BADGE, fill: wallColors.outline, opacity: 0.75 },
    ...MARK_SHAPES,
    {
      kind: 'text',
      text: strings.common.appName,
      x: 262,
      y: 50,
      fontSize: 74,
      fill: wallColors.foreground,
    },
  ]);
  canvas.restore();
}
