import { getRectBetween } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import { LIMBS, type Point } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { strokeWithOutline } from './outline';
import type { PoseTransition } from './poseFrames';
import type { Shape } from './types';
import { getLeadingSide } from '../skeleton/techniqueStyles';
import type { Skeleton, Stance } from '../skeleton/types';

/** In hundredths of the body's height. */
interface CuePath {
  pathData: string;
  /** No point is further than this from the origin. Blending a layer takes time for its whole area. */
  radius: number;
}

const SPEED_LINES: CuePath = { pathData: 'M-17 4V30M-23 -6V14M22 18V46M28 6V28', radius: 51 };
const SHAKE_LINES: CuePath = {
  pathData: 'M-7 0Q-9 4 -7 8M-11 -2Q-14 4 -11 10M7 0Q9 4 7 8M11 -2Q14 4 11 10',
  radius: 15,
};
const SLEEP_SIGN: CuePath = { pathData: 'M-8 0H-3L-8 6H-3M1 -10H8L1 -2H8', radius: 13 };
const ROCK_EDGE: CuePath = { pathData: 'M-9 -6H9M-6 -6L-3 -10M0 -6L3 -10M6 -6L9 -10', radius: 14 };
const SIDE_WALL: CuePath = {
  pathData: 'M4 -15V15M4 -11L8 -15M4 -4L8 -8M4 3L8 -1M4 10L8 6',
  radius: 17,
};

/** From the vertical, as the legs trail. In degrees. */
const SPEED_LINE_ANGLE = 25;
/** From the neck, in body heights. */
const SLEEP_SIGN_DISTANCE = 0.32;

interface Cue {
  path: CuePath;
  origin: Point;
  rotation?: number;
}

function listCues({ technique, limbTechniques, contacts }: Stance, skeleton: Skeleton): Cue[] {
  'worklet';
  const { neck, pelvis, bodyHeight } = skeleton;
  const side = getLeadingSide(contacts);
  const cues: Cue[] = [];
  if (technique === 'dyno') {
    cues.push({ path: SPEED_LINES, origin: pelvis, rotation: side * SPEED_LINE_ANGLE });
  }
  if (technique === 'rest' && contacts.LH && contacts.RH) {
    const x = neck.x - side * SLEEP_SIGN_DISTANCE * bodyHeight;
    cues.push({ path: SLEEP_SIGN, origin: { x, y: neck.y } });
  }
  for (const limb of LIMBS) {
    if (limbTechniques[limb] === 'kneebar' && contacts[limb]) {
      cues.push({ path: ROCK_EDGE, origin: skeleton[limb].joint });
    }
    if (limbTechniques[limb] === 'stem' && contacts[limb]) {
      cues.push({
        path: SIDE_WALL,
        origin: skeleton[limb].end,
        rotation: limb === 'LF' ? 180 : 0,
      });
    }
    if (technique === 'rest' && isHand(limb) && !contacts[limb]) {
      cues.push({ path: SHAKE_LINES, origin: skeleton[limb].base });
    }
  }
  return cues;
}

/** Lines for what a still body cannot show: motion or its absence, and the rock that it presses. */
export function buildTechniqueShapes(
  { from, to }: PoseTransition,
  skeleton: Skeleton,
  progress: number,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const scale = skeleton.bodyHeight / 100;
  return listCues(to, skeleton).map(({ path, origin, rotation = 0 }) => ({
    kind: 'layer',
    bounds: getRectBetween(origin, origin, path.radius * scale + 2 * canvasPixelsPerScreenPoint),
    opacity: listCues(from, skeleton).some((cue) => cue.path === path) ? 1 : progress,
    shapes: strokeWithOutline(
      { kind: 'path', pathData: path.pathData, x: origin.x, y: origin.y, rotation, scale },
      wallColors.foreground,
      1.5,
      canvasPixelsPerScreenPoint,
    ),
  }));
}
