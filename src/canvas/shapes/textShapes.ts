import { clamp, getCanvasSize, toPixelPoint } from '@/domain/geometry';
import type { ClimbCanvas, Hold, HoldRole, Point, Size } from '@/domain/types';
import { wallEditor } from '@/strings/wallEditor';
import { holdRoleColors, wallColors } from '@/theme/colors';

import { buildTagShapes } from './tagShapes';
import { layOutText, LINE_HEIGHT, type TextBlock } from './textLayout';
import type { ParagraphShape, Shape } from './types';

// In screen points.
const CAPTION_FONT_SIZE = 11;
const ROLE_TAG_HEIGHT = 12;
const RING_GAP = 5;

const ROLE_TAG_ASPECT_RATIO = 3;

export function buildUserText({ lines, x, y, fontSize }: TextBlock): ParagraphShape[] {
  return lines.map((text, index) => ({
    kind: 'paragraph',
    text,
    x,
    y: y + (index - (lines.length - 1) / 2) * LINE_HEIGHT * fontSize,
    fontSize,
    fill: wallColors.foreground,
    stroke: wallColors.outline,
    strokeWidth: fontSize * 0.22,
  }));
}

/** A strip of tape with the role's name. `height` is in pixels. */
function buildRoleTag(role: HoldRole, center: Point, height: number, canvasSize: Size): Shape[] {
  const width = ROLE_TAG_ASPECT_RATIO * height;
  const x = clamp(center.x, width / 2, canvasSize.width - width / 2);
  const y = clamp(center.y, height / 2, canvasSize.height - height / 2);
  const style = { fill: holdRoleColors[role], stroke: wallColors.outline, strokeWidth: height / 6 };
  const text = wallEditor.holdRoles[role].toUpperCase();
  return buildTagShapes(
    text,
    { x, y },
    { width, height, cornerRadius: height / 8, fontSize: 0.8 * height, ...style },
  );
}

/** A finish tag goes above the ring; a start tag and the hold's label go below it. */
export function buildHoldCaptions(
  canvas: ClimbCanvas,
  hold: Hold,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const canvasSize = getCanvasSize(canvas);
  const center = toPixelPoint(hold, canvasSize);
  const distance = hold.size * canvasSize.width + RING_GAP * canvasPixelsPerScreenPoint;
  const tagHeight = ROLE_TAG_HEIGHT * canvasPixelsPerScreenPoint;
  const shapes: Shape[] = [];
  if (hold.role) {
    const y = center.y + (hold.role === 'start' ? 1 : -1) * (distance + tagHeight / 2);
    shapes.push(...buildRoleTag(hold.role, { x: center.x, y }, tagHeight, canvasSize));
  }
  if (hold.label.trim()) {
    const block = layOutText(
      hold.label,
      center,
      CAPTION_FONT_SIZE * canvasPixelsPerScreenPoint,
      canvasSize,
    );
    const top = center.y + distance + (hold.role === 'start' ? tagHeight : 0);
    const y = Math.min(top, canvasSize.height - block.height) + block.height / 2;
    shapes.push(...buildUserText({ ...block, y }));
  }
  return shapes;
}
