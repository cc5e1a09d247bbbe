import type { GearItem } from '@/domain/gearList';
import type { Discipline, HoldType, Limb, ProtectionKind, Technique } from '@/domain/types';

import { formatCount } from './formatCount';

export const climbing = {
  disciplines: { boulder: 'Boulder', sport: 'Sport', trad: 'Trad' } satisfies Record<
    Discipline,
    string
  >,
  holdTypes: {
    crimp: 'Crimp',
    jug: 'Jug',
    sloper: 'Sloper',
    pinch: 'Pinch',
    pocket: 'Pocket',
    edge: 'Edge',
    undercling: 'Undercling',
    sidepull: 'Sidepull',
    volume: 'Volume',
    foothold: 'Foothold',
  } satisfies Record<HoldType, string>,
  untypedHold: 'Hold',
  protectionKinds: {
    bolt: 'Bolt',
    cam: 'Cam',
    nut: 'Nut',
    quickdraw: 'Quickdraw',
    anchor: 'Anchor',
  } satisfies Record<ProtectionKind, string>,
  limbs: {
    LH: 'Left hand',
    RH: 'Right hand',
    LF: 'Left foot',
    RF: 'Right foot',
  } satisfies Record<Limb, string>,
  techniques: {
    dyno: 'Dyno',
    mantle: 'Mantle',
    heelHook: 'Heel hook',
    toeHook: 'Toe hook',
    flag: 'Flag',
    dropKnee: 'Drop knee',
    gaston: 'Gaston',
    undercling: 'Undercling',
    lockOff: 'Lock-off',
    match: 'Match',
    smear: 'Smear',
    rest: 'Rest',
    deadpoint: 'Deadpoint',
    bump: 'Bump',
    cross: 'Cross',
    rockOver: 'Rock-over',
    kneebar: 'Kneebar',
    jam: 'Jam',
    stem: 'Stem',
  } satisfies Record<Technique, string>,
  start: 'Start',
  defaultBetaName: (betaNumber: number): string => `Beta ${betaNumber}`,
  moveNumber: (moveNumber: number): string => `Move ${moveNumber}`,
  moveOfTotal: (moveNumber: number, moveCount: number): string =>
    `Move ${moveNumber} of ${moveCount}`,
  gearList: 'Rack',
  gearItem: ({ kind, note, count }: GearItem): string =>
    formatCount(count, kind) + (note ? ` (${note})` : ''),
  fallCount: (count: number): string => formatCount(count, 'fall'),
  betaCount: (count: number): string => formatCount(count, 'beta'),
  holdCount: (count: number): string => formatCount(count, 'hold'),
  moveCount: (count: number): string => formatCount(count, 'move'),
};
