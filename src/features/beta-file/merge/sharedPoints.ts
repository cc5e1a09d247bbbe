import type { Identified } from '@/domain/collections';
import { type Climb, LIMBS, type Point } from '@/domain/types';
import type { PointPair } from '@/vision/registration/matchFeatures';

/** The id that a climb shares with its duplicates. */
export function getOriginId({ id, originId }: Climb): string {
  return originId ?? id;
}

/** Only between related climbs does an equal id mean the same row. */
export function areRelated(first: Climb, second: Climb): boolean {
  return first.id === second.id || getOriginId(first) === getOriginId(second);
}

/** A crop moves the points that it cuts off to the canvas's edge. */
export function isOnEdge({ x, y }: Point): boolean {
  return x === 0 || x === 1 || y === 0 || y === 1;
}

function indexPoints(climb: Climb): Map<string, Point> {
  const points = new Map<string, Point>();
  const addRows = (tableName: string, rows: (Identified & Point)[]): void =>
    rows.forEach((row) => points.set(`${tableName} ${row.id}`, row));
  addRows('holds', climb.holds);
  addRows('protection', climb.protection);
  addRows('labels', climb.labels);
  for (const { id, corners } of climb.detailPhotos) {
    corners.forEach((corner, index) => points.set(`corner${index} ${id}`, corner));
  }
  for (const { id, limbs } of climb.betas.flatMap(({ moves }) => moves)) {
    for (const limb of LIMBS) {
      const position = limbs[limb];
      if (!position || position.state === 'released') continue;
      const point = position.state === 'onHold' ? points.get(`holds ${position.holdId}`) : position;
      if (point) points.set(`${limb} ${id}`, point);
    }
  }
  return points;
}

/** The normalised position in each climb of whatever has an id in both, each point once. */
export function listSharedPoints(fromClimb: Climb, toClimb: Climb): PointPair[] {
  const toPoints = indexPoints(toClimb);
  const pairs = new Map<string, PointPair>();
  for (const [key, from] of indexPoints(fromClimb)) {
    const to = toPoints.get(key);
    const coordinates = `${from.x} ${from.y}`;
    if (!to || isOnEdge(from) || isOnEdge(to) || pairs.has(coordinates)) continue;
    pairs.set(coordinates, { from: { x: from.x, y: from.y }, to: { x: to.x, y: to.y } });
  }
  return [...pairs.values()];
}
