import type { ReactNode } from 'react';
import { parse, type XmlAST } from 'react-native-svg';

import { buildSvgMarkup } from './svgMarkup';
import type { Shape } from '../shapes/types';

/** react-native-svg's parser does not decode character references, and would show "&#39;". */
function decodeText(element: XmlAST): XmlAST {
  const children = element.children.map((child) =>
    typeof child === 'string'
      ? child.replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
      : decodeText(child),
  );
  return { ...element, children };
}

/** The shapes as children for react-native-svg's `<Svg>`. Use this wherever they hold user text. */
export function buildSvgElements(shapes: Shape[]): ReactNode {
  return parse(`<svg>${buildSvgMarkup(shapes)}</svg>`, decodeText)?.children;
}
