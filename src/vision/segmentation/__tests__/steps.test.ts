import { BLUE, createMask, createWallImage, PLYWOOD, RED } from './testImages';
import { createDistanceMeasure } from '../colorDistance';
import { createColorMask } from '../colorMask';
import { findComponents } from '../components';
import { sampleHoldColor } from '../holdColor';
import { hasHoldShape, removeFragmentsAndTags } from '../holdFilters';
import { convertToOklab } from '../oklab';
import { splitComponent } from '../splitComponent';

function createMeasure(rgb) {
  return createDistanceMeasure({ ...convertToOklab(...rgb), family: 'chromatic' });
}

function findColorComponents(image, rgb) {
  return findComponents(
    createColorMask(image, new Float32Array(image.palette.map(createMeasure(rgb)))),
    1,
  );
}

describe('colour', () => {
  test('convertToOklab gives the published value of sRGB red', () => {
    expect(convertToOklab(255, 0, 0)).toEqual({
      lightness: expect.closeTo(0.628, 3),
      a: expect.closeTo(0.225, 3),
      b: expect.closeTo(0.126, 3),
    });
  });

  test('the palette has one entry for each distinct colour', () => {
    expect(
      createWallImage([
        [50, 50, 10, RED],
        [150, 50, 10, RED],
      ]).palette,
    ).toHaveLength(2);
  });

  test.each([
    ['dark green', [5, 45, 20], 'chromatic'],
    ['bluish black', [20, 28, 42], 'black'],
    ['cream', [250, 245, 225], 'white'],
  ])('a %s hold (%j) is %s', (_name, rgb, expectedFamily) => {
    expect(sampleHoldColor(createWallImage([[100, 100, 12, rgb]]), { x: 100, y: 100 }).family).toBe(
      expectedFamily,
    );
  });

  test('a tap in a dull pocket samples the vivid hold around it', () => {
    const lime = [110, 170, 40];
    const tap = { x: 100, y: 100 };
    const pocketImage = createWallImage([
      [100, 100, 24, lime],
      [100, 100, 9, [90, 95, 40]],
    ]);

    expect(sampleHoldColor(pocketImage, tap)).toEqual(
      sampleHoldColor(createWallImage([[100, 100, 24, lime]]), tap),
    );
  });

  test('red in shade is close to red', () => {
    expect(createMeasure(RED)(convertToOklab(120, 15, 22))).toBeLessThan(0.5);
  });

  test('lime is not close to yellow', () => {
    expect(createMeasure([245, 215, 20])(convertToOklab(190, 220, 40))).toBeGreaterThan(1);
  });
});

describe('the mask', () => {
  test('separates a blue hold from a blue panel', () => {
    const image = createWallImage([[100, 100, 10, BLUE]], () => [80, 120, 190]);

    expect(findColorComponents(image, BLUE)).toMatchObject([
      { bounds: { x: 90, y: 90, width: 20, height: 20 } },
    ]);
  });
});

describe('components', () => {
  test('the arms of a U are one component', () => {
    expect(findComponents(createMask('#.#', '#.#', '###'), 1)).toMatchObject([{ area: 7 }]);
  });

  test('a run does not wrap round to the next row', () => {
    expect(findComponents(createMask('..#', '#..'), 1)).toHaveLength(2);
  });

  test('components under the minimum area are left out', () => {
    expect(findComponents(createMask('#.##'), 2)).toMatchObject([{ center: { x: 3, y: 0.5 } }]);
  });
});

describe('filters', () => {
  test('a strip of tape does not have the shape of a hold', () => {
    expect(hasHoldShape(findComponents(createMask('#'.repeat(20), '#'.repeat(20)), 1)[0])).toBe(
      false,
    );
  });

  test.each([
    ['just below', 130, 1],
    ['just above', 70, 2],
  ])('a small patch %s a hold (y = %i) leaves %i components', (_where, y, expectedCount) => {
    const components = findColorComponents(
      createWallImage([
        [100, 100, 20, RED],
        [100, y, 4, RED],
      ]),
      RED,
    );

    expect(removeFragmentsAndTags(components)).toHaveLength(expectedCount);
  });
});

describe('splitComponent', () => {
  test('separates two touching holds', () => {
    const [component] = findColorComponents(
      createWallImage([
        [80, 100, 16, RED],
        [110, 100, 16, RED],
      ]),
      RED,
    );

    expect(splitComponent(component).map(({ x }) => Math.round(x))).toEqual([80, 110]);
  });

  test('keeps a hold with a large pocket whole', () => {
    const [component] = findColorComponents(
      createWallImage([
        [100, 100, 20, RED],
        [100, 100, 12, PLYWOOD],
      ]),
      RED,
    );

    expect(splitComponent(component)).toEqual([{ x: 100, y: 100, radius: 20 }]);
  });
});
