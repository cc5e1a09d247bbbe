import { memo, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { buildSvgMarkup } from '../renderers/svgMarkup';
import { buildGlyphShapes, GLYPH_RADIUS, type GlyphName } from '../shapes/glyphs';

interface GlyphIconProps {
  name: GlyphName;
  size: number;
  foreground: string;
  background: string;
}

/** A hold type or protection kind, drawn as it is on the wall. */
export const GlyphIcon = memo(function GlyphIcon({
  name,
  size,
  foreground,
  background,
}: GlyphIconProps): ReactElement {
  const shapes = buildGlyphShapes(name, {
    x: 11,
    y: 11,
    radius: GLYPH_RADIUS,
    foreground,
    background,
  });
  return (
    <SvgXml
      aria-hidden
      width={size}
      height={size}
      xml={`<svg viewBox="0 0 22 22">${buildSvgMarkup(shapes)}</svg>`}
    />
  );
});
