import type { Point, Rect } from '@/domain/types';

// Every coordinate and length is in canvas pixels. A builder multiplies a length by
// `canvasPixelsPerScreenPoint` where it must keep its on-screen size.

export interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  /** Length of a dash, and of the gap after it. */
  dashLength?: number;
  opacity?: number;
}

export interface CircleShape extends Point, ShapeStyle {
  kind: 'circle';
  radius: number;
}

export interface RectShape extends Rect, ShapeStyle {
  kind: 'rect';
  cornerRadius: number;
}

/** Drawn as one path, so translucent lines do not darken where they meet. */
export interface PolylinesShape extends ShapeStyle {
  kind: 'polylines';
  lines: Point[][];
}

/** A path that is scaled, rotated clockwise in degrees, then moved to (x, y). */
export interface PathShape extends Point, ShapeStyle {
  kind: 'path';
  /** Constant SVG path data, which is parsed once and kept. */
  pathData: string;
  scale: number;
  rotation: number;
}

/** One line centred on (x, y), drawn without shaping: for the app's own Latin text only. */
export interface TextShape extends Point, ShapeStyle {
  kind: 'text';
  text: string;
  fontSize: number;
}

/** One line of user text in any script, centred on (x, y). Too slow to lay out on every frame. */
export interface ParagraphShape extends Omit<TextShape, 'kind'> {
  kind: 'paragraph';
}

/** As a fill or a stroke in a SymbolDefinition: the `color` of the SymbolShape. */
export const CURRENT_COLOR = 'currentColor';

/** A constant drawing in its own units. */
export interface SymbolDefinition {
  /** Unique among all definitions. */
  id: string;
  /** Nothing but an outline is drawn further than this from the origin. */
  radius: number;
  shapes: PlainShape[];
}

/** One use of a definition. A renderer prepares it once for each style, and then only places it. */
export interface SymbolShape {
  kind: 'symbol';
  definition: SymbolDefinition;
  /** From the definition's units to canvas pixels: 3×3, by rows. */
  matrix: number[];
  color?: string;
  /** For the strokes that have no width. In the definition's units, and one of few values. */
  outlineWidth?: number;
  opacity?: number;
}

/** Shapes that are drawn opaque, and then blended as one. Nothing outside `bounds` need show. */
export interface LayerShape {
  kind: 'layer';
  bounds: Rect;
  opacity: number;
  shapes: (PlainShape | SymbolShape)[];
}

export type Shape = PlainShape | SymbolShape | LayerShape;

/** A shape's stroke is drawn under its fill. */
export type PlainShape =
  CircleShape | RectShape | PolylinesShape | PathShape | TextShape | ParagraphShape;

/** From the middle of a capital letter down to the baseline, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.33;
