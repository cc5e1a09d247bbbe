import { screen } from '@testing-library/react-native';

import { buildBeta, buildClimb, buildHold, buildMoves, onFreePoint, onHold } from './builders';
import { pressControl, startAppWithClimb } from './renderApp';
import { layOutWall } from './wall';

export const START = {
  LH: onFreePoint(0.3, 0.5),
  RH: onFreePoint(0.6, 0.5),
  LF: onFreePoint(0.3, 0.9),
  RF: onFreePoint(0.6, 0.9),
};
export const CRIMP = buildHold({ id: 'crimp', type: 'crimp', x: 0.3, y: 0.2 });

export async function openEditor(betaFields = {}, climbFields = {}) {
  const beta = buildBeta({
    moves: buildMoves(START, { RH: onHold('crimp') }, { LF: onFreePoint(0.3, 0.7) }),
    ...betaFields,
  });
  const device = await startAppWithClimb(
    buildClimb({ holds: [CRIMP], betas: [beta], ...climbFields }),
  );
  await pressControl('Edit Wall');
  await pressControl('Moves', 'tab');
  await layOutWall();
  return device;
}

export async function loadMoves(device) {
  return (await device.loadLatestClimb()).betas.at(-1).moves;
}

export function listStripLabels() {
  return screen
    .getAllByRole('radio', { name: /^Move \d/ })
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}
