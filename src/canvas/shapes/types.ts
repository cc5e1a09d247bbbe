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

/** The index of a verb in PATH_VERBS, then its absolute coordinates. SVG rounds them to 3 units. */
export type PathCommand = number[];

/** SVG's letters in the order of Skia's PathVerb. A conic has no letter. */
export const PATH_VERBS = 'MLQ CZ';

/** A path that is scaled, rotated clockwise in degrees, then moved to (x, y). */
export interface PathShape extends Point, ShapeStyle {
  kind: 'path';
  /** SVG path data for a constant path, which is parsed once and kept; otherwise commands. */
  pathData: string | PathCommand[];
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

/** Shapes that are drawn opaque, and then blended as one. Nothing outside `bounds` need show. */
export interface LayerShape {
  kind: 'layer';
  bounds: Rect;
  opacity: number;
  shapes: PlainShape[];
}

export type Shape = PlainShape | LayerShape;

/** A shape's stroke is drawn under its fill. */
export type PlainShape =
  CircleShape | RectShape | PolylinesShape | PathShape | TextShape | ParagraphShape;

/** From the middle of a capital letter down to the baseline, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.33;
