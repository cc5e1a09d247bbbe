import { Skia } from '@shopify/react-native-skia';

import { createSurface, readRgbaPixels } from '@/services/offscreen';
import { createNodeDrawingContext } from '@dev/node/nodeDrawingContext';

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

test.each(['text', 'paragraph'])('a %s is centred on its point', (kind) => {
  const readColor = renderShapes({ kind, text: 'I', x: 50, y: 50, fontSize: 60, fill: RED });

  expect([readColor(42, 50), readColor(50, 50), readColor(58, 50)]).toEqual([BLACK, RED, BLACK]);
});
