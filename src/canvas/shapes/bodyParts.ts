import { skeletonColors, wallColors } from '@/theme/colors';

import { CURRENT_COLOR, type PlainShape, type ShapeStyle, type SymbolDefinition } from './types';
import type { Grip } from '../skeleton/types';

export const UNITS_PER_BODY_HEIGHT = 1000;

/** How far a part extends beyond either end of its bone. */
export const PART_MARGIN = 125;

/** A drawing around a bone that runs from the origin to (length, 0). */
export interface BodyPart extends SymbolDefinition {
  length: number;
}

const { skin, shirt, trousers, hair, rubber } = skeletonColors;
const stroke = wallColors.outline;
const TINTED = { fill: CURRENT_COLOR, stroke };
const CREASE = { stroke, strokeWidth: 4 };

type StyledPath = [pathData: string, style: ShapeStyle];

function definePart(id: string, length: number, paths: StyledPath[], rotation = 0): BodyPart {
  const shapes = paths.map(([pathData, style]): PlainShape => ({
    kind: 'path',
    pathData,
    x: 0,
    y: 0,
    scale: 1,
    rotation,
    ...style,
  }));
  return { id, length, radius: length + PART_MARGIN, shapes };
}

/** For path data whose bone runs down the y axis. */
function defineUprightPart(id: string, length: number, paths: StyledPath[]): BodyPart {
  return definePart(id, length, paths, -90);
}

// A path is open where the next part joins it, so that no outline crosses the limb.
export const UPPER_ARM = definePart('upperArm', 165, [
  ['M-8 -34Q30 -44 66 -34Q110 -36 150 -25M150 25Q100 38 60 33Q30 38 -8 34', { stroke }],
  [
    'M-8 -34Q30 -44 66 -34Q110 -36 165 -22Q200 0 165 22Q100 38 60 33Q30 38 -8 34Q-56 0 -8 -34',
    { fill: CURRENT_COLOR },
  ],
]);
export const FOREARM = definePart('forearm', 145, [
  ['M145 -15Q50 -34 0 -24C-32 -20 -32 20 0 24Q50 34 145 15Q168 0 145 -15', TINTED],
]);
export const THIGH = definePart('thigh', 245, [
  ['M220 -39Q90 -58 0 -52C-66 -48 -66 48 0 52Q90 58 220 39', { stroke }],
  ['M245 -35Q90 -59 0 -52C-66 -48 -66 48 0 52Q90 59 245 35Q296 0 245 -35', { fill: CURRENT_COLOR }],
]);
export const SHIN = definePart('shin', 240, [
  ['M160 -23L240 -17Q262 0 240 17L160 23', { fill: skin, stroke }],
  ['M176 -28Q70 -45 0 -36C-46 -32 -46 32 0 36Q70 45 176 28Z', TINTED],
]);
export const KNEE_PAD = definePart('kneePad', 245, [
  ['M130 -54L246 -42C296 -36 296 36 246 42L130 54Z', { fill: rubber, stroke }],
  ['M158 -48V48M204 -43V43', { stroke: skin, strokeWidth: 8 }],
]);

/** From the heel to the toe, with the sole on the positive side. */
export const SHOE = definePart('shoe', 135, [
  [
    'M4 -52Q28 -42 52 -58Q78 -34 116 -24Q142 -14 140 6Q108 10 80 2Q56 -2 36 6Q-2 12 -6 -14Q-6 -36 4 -52Z',
    TINTED,
  ],
  [
    'M-5 -30Q20 -26 32 -8Q60 -14 84 -9Q102 -8 110 -25Q142 -16 140 6Q108 10 80 2Q56 -2 36 6Q-2 12 -6 -14Z',
    { fill: rubber },
  ],
]);

/** From the wrist to the fingertips, with the thumb or the palm on the positive side. */
export const HANDS: Record<Grip, BodyPart> = {
  closed: definePart('closedHand', 90, [
    [
      'M0 -15Q24 -28 52 -27L82 -23Q96 -18 93 -4Q97 12 82 17L54 21Q70 36 64 47Q52 54 42 43Q18 32 0 15',
      TINTED,
    ],
    ['M60 -12L90 -10M60 3L90 3', CREASE],
  ]),
  cupped: definePart('cuppedHand', 90, [
    [
      'M0 -15Q50 -34 96 -24Q132 -10 134 30L128 70Q116 82 105 68L104 32Q80 6 48 20L38 54Q24 62 17 48Q20 24 0 15',
      TINTED,
    ],
  ]),
  flat: definePart('flatHand', 90, [
    ['M-17 -10Q-28 22 -4 24L102 24Q114 14 100 5Q56 -4 16 -16', TINTED],
  ]),
  thumbDown: definePart('thumbDownHand', 90, [
    [
      'M0 -15Q24 -34 56 -34L88 -30Q102 -22 99 -4Q102 14 88 20L56 24Q66 56 60 76Q46 86 37 72Q26 36 0 15',
      TINTED,
    ],
    ['M62 -16L96 -14M62 2L96 3', CREASE],
  ]),
  open: definePart('openHand', 90, [
    [
      'M0 -15L36 -28L72 -48L79 -37L54 -22L94 -26L96 -12L60 -6L102 0L100 13L58 11L92 28L86 39L44 24L54 52L42 57L0 15',
      TINTED,
    ],
  ]),
};

// From the neck to the pelvis.
export const SHIRT = defineUprightPart('shirt', 300, [
  [
    'M-33 -41Q0 -22 33 -41L72 -33Q68 24 103 40Q98 110 73 201Q73 231 84 258Q0 280 -84 258Q-73 231 -73 201Q-98 110 -103 40Q-68 24 -72 -33Z',
    { fill: shirt, stroke },
  ],
]);
export const HIPS = defineUprightPart('hips', 300, [
  [
    'M-84 256L84 256Q100 291 90 321Q60 360 0 348Q-60 360 -90 321Q-100 291 -84 256Z',
    { fill: trousers },
  ],
]);
export const CHALK_BAG = defineUprightPart('chalkBag', 300, [
  ['M-26 272L26 272L22 320Q0 334 -22 320Z', { fill: hair }],
  ['M-20 272H20', { stroke: skin, strokeWidth: 12 }],
]);

// From the head's centre to the neck.
export const HEAD_FROM_BEHIND = defineUprightPart('headFromBehind', 110, [
  [
    'M-30 90L-24 51Q-39 42 -45 24Q-54 21 -57 9Q-60 -9 -48 -9C-54 -84 54 -84 48 -9Q60 -9 57 9Q54 21 45 24Q39 42 24 51L30 90',
    { fill: skin, stroke },
  ],
  ['M48 -6Q42 21 24 39Q0 45 -24 39Q-42 21 -48 -6C-57 -87 57 -87 48 -6Z', { fill: hair }],
]);
/** It faces right. */
export const HEAD_IN_PROFILE = defineUprightPart('headInProfile', 110, [
  [
    'M-30 90L-26 42Q-54 22 -54 -10C-54 -80 54 -82 52 -14L67 14L54 20Q54 52 42 56L22 54L28 90',
    { fill: skin, stroke },
  ],
  ['M-26 40Q-54 22 -55 -10C-56 -80 46 -84 52 -32Q22 -34 14 -4Q-6 -8 -4 18Z', { fill: hair }],
  ['M37 -8V-4', { stroke, strokeWidth: 9 }],
]);
