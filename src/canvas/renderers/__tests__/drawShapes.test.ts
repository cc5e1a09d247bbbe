import { Skia } from '@shopify/react-native-skia';

import { createSurface, readRgbaPixels } from '@/services/offscreen';
import { createNodeDrawingContext } from '@dev/node/nodeDrawingContext';

import { getPlacementMatrix } from '../../shapes/symbols';
import { CURRENT_COLOR } from '../../shapes/types';
import { drawShapes } from '../drawShapes';
import { needsShaping } from '../drawText';
import { recordShapes } from '../recordShapes';

const drawing = createNodeDrawingContext(Skia);
const [BLACK, RED, BLUE] = ['#000000', '#ff0000', '#0000ff'];

/** Draws on black, and returns a function that reads the colour of a pixel. */
function renderShapes(...shapes) {
  const canvas = createSurface(Skia, { width: 100, height: 100 }).getCanvas();
  canvas.clear(Skia.Color(BLACK));
  canvas.drawPicture(recordShapes(drawing, shapes));
  return (x, y) => {
    const rgba = readRgbaPixels(canvas, { x, y, width: 1, height: 1 });
    return `#${Buffer.from(rgba.slice(0, 3)).toString('hex')}`;
  };
}

test('a stroke is drawn under the fill', () => {
  const readColor = renderShapes({
    kind: 'circle',
    x: 50,
    y: 50,
    radius: 20,
    fill: RED,
    stroke: BLUE,
    strokeWidth: 10,
  });

  expect([readColor(67, 50), readColor(72, 50)]).toEqual([RED, BLUE]);
});

test('a path is scaled, rotated clockwise and then moved', () => {
  const readColor = renderShapes({
    kind: 'path',
    pathData: 'M0 -1H10V1H0Z',
    x: 50,
    y: 50,
    scale: 4,
    rotation: 90,
    fill: RED,
  });

  expect([readColor(50, 85), readColor(85, 50)]).toEqual([RED, BLACK]);
});

test('dashes and opacity do not carry over to the next shape', () => {
  const buildLine = (y) => ({
    kind: 'polylines',
    lines: [
      [
        { x: 0, y },
        { x: 100, y },
      ],
    ],
    stroke: RED,
    strokeWidth: 4,
  });

  const readColor = renderShapes({ ...buildLine(20), dashLength: 20, opacity: 0.5 }, buildLine(60));

  expect([readColor(30, 20), readColor(30, 60)]).toEqual([BLACK, RED]);
});

test.each([
  ['text', 'I'],
  ['paragraph', 'I'],
  ['paragraph', 'İ'],
])('the %s "%s" is centred on its point', (kind, text) => {
  const readColor = renderShapes({ kind, text, x: 50, y: 50, fontSize: 60, fill: RED });

  expect([readColor(42, 50), readColor(50, 50), readColor(58, 50)]).toEqual([BLACK, RED, BLACK]);
});

test('each use of a symbol has its own position and colour', () => {
  const shapes = [{ kind: 'circle', x: 0, y: 0, radius: 1, fill: CURRENT_COLOR }];
  const buildDot = (x, color) => ({
    kind: 'symbol',
    definition: { id: 'dot', radius: 1, shapes },
    matrix: getPlacementMatrix({ x, y: 50 }, 10, 0),
    color,
  });

  const readColor = renderShapes(buildDot(20, RED), buildDot(80, BLUE));

  expect([readColor(25, 50), readColor(50, 50), readColor(85, 50)]).toEqual([RED, BLACK, BLUE]);
});

test("a layer's bounds reach Skia as a host object, which a phone requires", () => {
  const canvas = createSurface(Skia, { width: 100, height: 100 }).getCanvas();
  const saveLayer = jest.spyOn(canvas, 'saveLayer');
  const bounds = { x: 10, y: 20, width: 30, height: 40 };

  drawShapes(canvas, drawing, [{ kind: 'layer', bounds, opacity: 0.5, shapes: [] }]);

  expect(saveLayer.mock.lastCall[1]).toMatchObject({ __typename__: 'Rect', ...bounds });
});

test('the font has a glyph for each character that is drawn without shaping', () => {
  const characters = Array.from({ length: 512 }, (_, code) => String.fromCharCode(code));

  const text = characters.filter((character) => !needsShaping(character)).join('');

  expect(drawing.font.getGlyphIDs(text)).not.toContain(0);
});
