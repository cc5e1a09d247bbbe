import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { getScreenPoint, layOutWall } from '@test/support/wall';

const FOOTHOLD = { x: 0.7, y: 0.9 };
const FINISH = { x: 0.35, y: 0.1 };

beforeEach(async () => {
  const moves = buildMoves(
    { LH: onFreePoint(0.65, 0.6), RF: onFreePoint(FOOTHOLD.x, FOOTHOLD.y) },
    { LH: onFreePoint(FINISH.x, FINISH.y) },
  );
  const betas = [buildBeta({ name: 'Traverse', moves })];
  await startAppWithClimb(buildClimb({ photoWidth: 3600, photoHeight: 2400, betas }));
  await pressControl('More actions for Traverse');
  await pressControl(/^Edit/);
  await layOutWall({ width: 390, height: 540 });
});

test('a route on a landscape canvas opens across most of the width', () => {
  expect(getScreenPoint(FOOTHOLD).x - getScreenPoint(FINISH).x).toBeGreaterThan(0.7 * 390);
});

test('the route stays in view after a rotation', async () => {
  await layOutWall({ width: 430, height: 290 });

  expect(getScreenPoint(FINISH).y).toBeGreaterThan(0);
  expect(getScreenPoint(FOOTHOLD).y).toBeLessThan(290);
});
