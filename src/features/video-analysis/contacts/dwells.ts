import { getDistance } from '@/domain/geometry';
import { getMean } from '@/domain/statistics';
import type { Point } from '@/domain/types';

import type { Observation } from './observations';

const MAX_SHIFT_TORSOS = 0.2;
const MIN_WEIGHT = 0.05;

/** A position at which a limb stays for at least two samples. */
export interface Dwell extends Point {
  observations: Observation[];
}

export function getWeightedCenter(observations: Observation[]): Point {
  const weights = observations.map(({ visibility }) => MIN_WEIGHT + visibility ** 2);
  const getCoordinate = (axis: keyof Point): number =>
    getMean(observations.map((observation, index) => observation[axis] * weights[index])) /
    getMean(weights);
  return { x: getCoordinate('x'), y: getCoordinate('y') };
}

export function findDwells(observations: Observation[]): Dwell[] {
  const runs: Observation[][] = [];
  for (const observation of observations) {
    const run = runs.at(-1);
    // The first sample of a run can be from before the limb has settled.
    const anchor = run?.at(1) ?? run?.at(0);
    if (
      run &&
      anchor &&
      getDistance(anchor, observation) <= MAX_SHIFT_TORSOS * observation.sample.torsoLength
    ) {
      run.push(observation);
    } else {
      runs.push([observation]);
    }
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => ({ ...getWeightedCenter(run), observations: run }));
}
