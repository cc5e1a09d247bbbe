import { BLANK_CANVAS, createClimb } from '@/domain/edits/climb';
import { createMove } from '@/domain/edits/moves';
import { getCorners } from '@/domain/geometry';
import type {
  Attempt,
  Beta,
  Climb,
  DetailPhoto,
  Hold,
  LimbPosition,
  LimbPositions,
  LimbTarget,
  MediaItem,
  Move,
  Protection,
  Rect,
  TextLabel,
} from '@/domain/types';

const CREATED_AT = '2026-05-01T10:00:00.000Z';

let idCount = 0;

function createTestId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export const RELEASED: LimbPosition = { state: 'released' };

export function onHold(holdId: string): LimbTarget {
  return { state: 'onHold', holdId };
}

export function onFreePoint(x: number, y: number): LimbTarget {
  return { state: 'freePoint', x, y };
}

/** On a blank canvas of 1000 × 1500. */
export function buildClimb(fields: Partial<Climb> = {}): Climb {
  const details = { name: 'Test climb', discipline: 'boulder', grade: '', location: '' } as const;
  const identity = {
    id: createTestId('climb'),
    mediaDirectory: `climbs/${createTestId('directory')}`,
    createdAt: CREATED_AT,
  };
  return { ...createClimb({ ...details, ...identity, ...BLANK_CANVAS }), ...fields };
}

export function buildHold(fields: Partial<Hold> = {}): Hold {
  return {
    id: createTestId('hold'),
    type: 'jug',
    role: null,
    x: 0.5,
    y: 0.5,
    size: 0.03,
    rotation: 0,
    label: '',
    ...fields,
  };
}

export function buildProtection(fields: Partial<Protection> = {}): Protection {
  return { id: createTestId('protection'), kind: 'bolt', x: 0.7, y: 0.4, note: '', ...fields };
}

export function buildLabel(fields: Partial<TextLabel> = {}): TextLabel {
  return { id: createTestId('label'), text: 'Crux', x: 0.2, y: 0.2, fontSize: 40, ...fields };
}

/** An upright photo that covers the normalised `area`. */
export function buildDetailPhoto(area: Rect, fields: Partial<DetailPhoto> = {}): DetailPhoto {
  const id = createTestId('detail');
  const uri = `climbs/test/${id}.jpg`;
  return { id, uri, width: 2048, height: 2048, corners: getCorners(area), ...fields };
}

export function buildMove(fields: Partial<Move> = {}): Move {
  return { ...createMove(createTestId('move')), ...fields };
}

export function buildMoves(...limbsByMove: LimbPositions[]): Move[] {
  return limbsByMove.map((limbs) => buildMove({ limbs }));
}

export function buildBeta(fields: Partial<Beta> = {}): Beta {
  return {
    id: createTestId('beta'),
    name: 'Beta 1',
    moves: [buildMove()],
    videoId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildAttempt(fields: Partial<Attempt> = {}): Attempt {
  return {
    id: createTestId('attempt'),
    betaId: null,
    outcome: 'sent',
    startMoveId: null,
    moveId: null,
    startPoint: null,
    fallPoint: null,
    note: '',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMediaItem(fields: Partial<MediaItem> & Pick<MediaItem, 'ownerId'>): MediaItem {
  const id = createTestId('media');
  return {
    id,
    ownerType: 'hold',
    kind: 'photo',
    uri: `climbs/test/${id}.jpg`,
    durationMs: null,
    title: '',
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** A climb with a row in every table. */
export function buildFullClimb(fields: Partial<Climb> = {}): Climb {
  const holds = [
    buildHold({ label: 'the "tooth" 🦷', x: 1 / 3 }),
    buildHold({ type: 'crimp', y: 0.2 }),
  ];
  const bolt = buildProtection({ note: "it's loose" });
  const moves = [
    buildMove({
      limbs: { LH: onHold(holds[0].id), LF: onFreePoint(0.4, 0.9) },
      sectionName: 'Crux',
    }),
    buildMove({
      limbs: { RH: onHold(holds[1].id), LF: RELEASED },
      technique: 'dyno',
      note: '<b>go</b>',
      protectionId: bolt.id,
    }),
  ];
  const beta = buildBeta({ moves });
  return buildClimb({
    holds,
    protection: [bolt],
    labels: [buildLabel({ text: '壁' })],
    betas: [beta, buildBeta({ name: 'Beta 2' })],
    attempts: [buildAttempt({ betaId: beta.id, outcome: 'fell', moveId: moves[1].id })],
    media: [buildMediaItem({ ownerId: holds[0].id })],
    photoAlignment: {
      fromPoints: [
        { x: 0, y: 0 },
        { x: 1, y: 1 },
      ],
      toPoints: [
        { x: 0.1, y: 0 },
        { x: 1, y: 0.9 },
      ],
    },
    ...fields,
  });
}
