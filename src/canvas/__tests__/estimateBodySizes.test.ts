import { estimateBodySizes } from '../skeleton/estimateBodySizes';

const PORTRAIT = { width: 1000, height: 1600 };

function listHeights(contactsByMove, context) {
  const moves = contactsByMove.map((contacts) => ({ contacts, jointHints: {}, isDyno: false }));
  return estimateBodySizes(moves, {
    canvasSize: PORTRAIT,
    isPhoto: true,
    lowestHoldY: 0,
    ...context,
  }).map(({ bodyHeight }) => bodyHeight);
}

function buildContacts(handY, span) {
  return { LH: { x: 500, y: handY }, LF: { x: 500, y: handY + span } };
}

/** Twenty moves up the photo, whose spans change steadily from 300 pixels to `topSpan`. */
function buildRoute(topSpan) {
  return Array.from({ length: 20 }, (_, index) =>
    buildContacts(1100 - 50 * index, 300 * (topSpan / 300) ** (index / 19)),
  );
}

function getTopRatio(heights) {
  return heights.at(-1) / heights[0];
}

const SIT_START_PROBLEM = [
  [1150, 350],
  [950, 550],
  [750, 750],
  [750, 560],
  [500, 810],
  [300, 700],
].map(([handY, span]) => buildContacts(handY, span));

test('a sit start keeps its size as it gains moves', () => {
  const startHeights = SIT_START_PROBLEM.map(
    (_, index) => listHeights(SIT_START_PROBLEM.slice(0, index + 1))[0],
  );

  expect(new Set(startHeights).size).toBe(1);
});

test('a start with one hand far to the side gives the size of a matched one', () => {
  const start = buildContacts(1150, 300);

  expect(listHeights([{ ...start, RH: { x: 900, y: 1050 } }])[0]).toBeCloseTo(
    listHeights([start])[0],
  );
});

test('a start with high feet gives the size of one on the lowest marked hold', () => {
  const [height] = listHeights([buildContacts(1150, 220)], { lowestHoldY: 1450 });

  expect(height).toBeCloseTo(listHeights([buildContacts(1150, 300)])[0]);
});

test.each([
  ['a wide start is a crouch', 200, 625],
  ['a narrow start is upright', 100, 406],
])('%s', (_name, width, expectedHeight) => {
  const start = {
    ...buildContacts(1150, 300),
    RH: { x: 500 + width, y: 1150 },
    RF: { x: 500 + width, y: 1450 },
  };

  expect(listHeights([start])[0]).toBeCloseTo(expectedHeight, 0);
});

test('hand moves that leave the feet behind do not shrink the climber', () => {
  // The foot stays at y 1400 for five moves, and then steps high.
  const contactsByMove = [
    [1150, 250],
    [1120, 280],
    [1080, 320],
    [1000, 400],
    [930, 470],
    [930, 280],
    [930, 270],
  ].map(([handY, span]) => buildContacts(handY, span));

  expect(listHeights(contactsByMove)[0]).toBe(listHeights(contactsByMove.slice(0, 1))[0]);
});

test('a start in mid-route ignores the lowest marked hold', () => {
  const start = buildContacts(600, 220);

  expect(listHeights([start], { lowestHoldY: 1450 })).toEqual(listHeights([start]));
});

test('the climber grows to reach a span that is too long for its size at the start', () => {
  const [height] = listHeights([buildContacts(1350, 150), buildContacts(700, 800)]);

  expect(height).toBeGreaterThanOrEqual(800 / 1.25);
});

test('the climber does not shrink on a boulder', () => {
  expect(getTopRatio(listHeights(SIT_START_PROBLEM))).toBe(1);
});

test('the climber halves on a route whose spans halve', () => {
  expect(getTopRatio(listHeights(buildRoute(150)))).toBeCloseTo(0.5, 1);
});

test('the climber keeps its size on a route whose spans are constant', () => {
  const route = Array.from({ length: 24 }, (_, index) => buildContacts(1250 - 50 * index, 300));

  expect(getTopRatio(listHeights(route))).toBeCloseTo(1);
});

test('a blank canvas has no perspective', () => {
  expect(getTopRatio(listHeights(buildRoute(150), { isPhoto: false }))).toBe(1);
});

test('one high foot does not shrink the climber of a hands-only route', () => {
  const contactsByMove = Array.from({ length: 35 }, (_, moveIndex) => {
    const y = 1500 - 40 * moveIndex;
    const hands = { LH: { x: 500, y }, RH: { x: 530, y: y + 40 } };
    return moveIndex === 20 ? { ...hands, RF: { x: 540, y: y + 30 } } : hands;
  });

  expect(listHeights(contactsByMove, { isPhoto: false })[0]).toBeCloseTo(100, -1);
});
