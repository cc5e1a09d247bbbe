import { recordStaticLayer } from '@/canvas/staticLayer';
import { buildBeta, buildClimb, buildMoves, onFreePoint } from '@test/support/builders';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';
import { layOutWall } from '@test/support/wall';

jest.mock('@/canvas/staticLayer', () => ({
  recordStaticLayer: jest.fn(jest.requireActual('@/canvas/staticLayer').recordStaticLayer),
}));

/** A climber a tenth of the canvas tall, who moves `driftX` sideways at each move. */
function buildLongBeta(driftX) {
  const poses = Array.from({ length: 36 }, (_, index) => {
    const [x, y] = [0.3 + index * driftX, 0.8 - index * 0.02];
    return {
      LH: onFreePoint(x, y),
      RH: onFreePoint(x + 0.04, y),
      LF: onFreePoint(x, y + 0.1),
      RF: onFreePoint(x + 0.04, y + 0.1),
    };
  });
  return buildBeta({ moves: buildMoves(...poses) });
}

test('following two betas that drift apart does not record the annotations again', async () => {
  await startAppWithClimb(buildClimb({ betas: [buildLongBeta(0), buildLongBeta(0.018)] }));
  await pressControl('Compare');
  await layOutWall({ width: 194, height: 400 });
  expect(recordStaticLayer).toHaveBeenCalled();
  recordStaticLayer.mockClear();

  for (let step = 0; step < 8; step += 1) await pressControl('Next move');

  expect(recordStaticLayer.mock.calls.length).toBe(0);
});
