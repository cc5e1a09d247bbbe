import { getSymbolKey, resolveSymbolShapes } from '../shapes/symbols';
import {
  BASELINE_OFFSET,
  type CircleShape,
  type PathShape,
  type PlainShape,
  type Shape,
  type SymbolShape,
} from '../shapes/types';

type Attributes = Record<string, string | number | undefined>;

const CIRCLE_PATH_RADIUS = 29;
const CIRCLE_PATH_DATA = 'M29 0C29 16 16 29 0 29S-29 16 -29 0S-16 -29 0 -29S29 -16 29 0Z';

/** Makes `text` safe inside an element or a quoted attribute of HTML or SVG. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

function buildElement(tagName: string, attributes: Attributes, text = ''): string {
  let markup = `<${tagName}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    markup += ` ${name}="${typeof value === 'number' ? formatNumber(value) : value}"`;
  }
  return text ? `${markup}>${escapeMarkup(text)}</${tagName}>` : `${markup}/>`;
}

function buildGeometry(shape: Exclude<PlainShape, CircleShape>, paint: Attributes): string {
  switch (shape.kind) {
    case 'rect': {
      const { x, y, width, height, cornerRadius } = shape;
      return buildElement('rect', { x, y, width, height, rx: cornerRadius, ...paint });
    }
    case 'polylines': {
      const contours = shape.lines.map(
        (line) => `M${line.map(({ x, y }) => `${formatNumber(x)} ${formatNumber(y)}`).join('L')}`,
      );
      return buildElement('path', { d: contours.join(''), ...paint });
    }
    case 'path': {
      const { x, y, rotation, scale } = shape;
      const transform = `translate(${formatNumber(x)} ${formatNumber(y)}) rotate(${formatNumber(rotation)}) scale(${scale.toPrecision(4)})`;
      return buildElement('path', { d: shape.pathData, transform, ...paint });
    }
    case 'text':
    case 'paragraph': {
      const y = shape.y + BASELINE_OFFSET * shape.fontSize;
      return buildElement(
        'text',
        { x: shape.x, y, 'font-size': shape.fontSize, 'text-anchor': 'middle', ...paint },
        shape.text,
      );
    }
  }
}

/** Chromium prints a `<circle>` as up to 32 curves, where these four are the same bytes each time. */
function toPathShape({ radius, ...circle }: CircleShape): PathShape {
  const scale = radius / CIRCLE_PATH_RADIUS;
  return { ...circle, kind: 'path', pathData: CIRCLE_PATH_DATA, scale, rotation: 0 };
}

const contentBySymbolKey = new Map<string, string>();

function buildSymbolMarkup(symbol: SymbolShape): string {
  const key = getSymbolKey(symbol);
  const content =
    contentBySymbolKey.get(key) ?? resolveSymbolShapes(symbol).map(buildShapeMarkup).join('');
  contentBySymbolKey.set(key, content);
  const [scaleX, skewX, x, skewY, scaleY, y] = symbol.matrix;
  const factors = [scaleX, skewY, skewX, scaleY].map((factor) => Math.round(factor * 1e4) / 1e4);
  return `<g transform="matrix(${factors.join(' ')} ${formatNumber(x)} ${formatNumber(y)})">${content}</g>`;
}

function buildShapeMarkup(sourceShape: Shape): string {
  if (sourceShape.kind === 'symbol') return buildSymbolMarkup(sourceShape);
  if (sourceShape.kind === 'layer') {
    return `<g opacity="${sourceShape.opacity}">${sourceShape.shapes.map(buildShapeMarkup).join('')}</g>`;
  }
  const shape = sourceShape.kind === 'circle' ? toPathShape(sourceShape) : sourceShape;
  const { fill, stroke, strokeWidth = 1, dashLength, opacity } = shape;
  const localScale = shape.kind === 'path' ? shape.scale : 1;
  // Two elements, because react-native-svg has no paint-order to put the stroke under the fill.
  const strokeMarkup = stroke
    ? buildGeometry(shape, {
        stroke,
        'stroke-width': strokeWidth / localScale,
        'stroke-dasharray': dashLength && dashLength / localScale,
        'stroke-opacity': opacity,
      })
    : '';
  return strokeMarkup + (fill ? buildGeometry(shape, { fill, 'fill-opacity': opacity }) : '');
}

/** A `<g>` element of the shapes. Text inherits its font from the enclosing document. */
export function buildSvgMarkup(shapes: Shape[]): string {
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes.map(buildShapeMarkup).join('')}</g>`;
}
