import { createClimb } from '@/domain/edits/climb';
import { createMove } from '@/domain/edits/moves';
import {
  type Attempt,
  type Beta,
  type Climb,
  type ClimbCanvas,
  type LimbPositions,
  LIMBS,
  type Move,
} from '@/domain/types';

import type { SampleBeta, SampleClimb, SampleMove } from './sampleTypes';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

function buildMove(id: string, sample: SampleMove): Move {
  const limbs: LimbPositions = {};
  for (const limb of LIMBS) {
    const holdId = sample[limb];
    if (holdId !== undefined) {
      limbs[limb] = holdId ? { state: 'onHold', holdId } : { state: 'released' };
    }
  }
  const { technique = null, note = '', sectionName = null, clip: protectionId = null } = sample;
  return { ...createMove(id, limbs), technique, note, sectionName, protectionId };
}

function buildBeta(id: string, { name, moves: sampleMoves }: SampleBeta, createdAt: string): Beta {
  const moves = sampleMoves.map((move, index) => buildMove(`${id}-move${index}`, move));
  return { id, name, moves, videoId: null, createdAt, updatedAt: createdAt };
}

function buildAttempts({ id, moves }: Beta, { attempts: fallIndices = [] }: SampleBeta): Attempt[] {
  return fallIndices.map((moveIndex, index) => ({
    id: `${id}-attempt${index}`,
    betaId: id,
    startMoveId: null,
    fallPoint: null,
    outcome: moveIndex === null ? 'sent' : 'fell',
    moveId: moveIndex === null ? null : moves[moveIndex].id,
    startPoint: null,
    note: '',
    createdAt: new Date(Date.now() - (fallIndices.length - 1 - index) * MS_PER_DAY).toISOString(),
  }));
}

export function buildSampleClimb(
  sample: SampleClimb,
  canvas: ClimbCanvas,
  mediaDirectory: string,
): Climb {
  const createdAt = new Date().toISOString();
  const betas = sample.betas.map((beta, index) => buildBeta(`beta${index}`, beta, createdAt));
  return {
    ...createClimb({ ...sample.details, ...canvas, id: sample.id, mediaDirectory, createdAt }),
    ...sample.details,
    holds: Object.entries(sample.holds).map(([id, hold]) => ({
      id,
      role: null,
      rotation: 0,
      label: '',
      ...hold,
    })),
    protection: Object.entries(sample.protection).map(([id, protection]) => ({
      id,
      ...protection,
    })),
    labels: sample.labels.map((label, index) => ({ id: `label${index}`, ...label })),
    betas,
    attempts: betas
      .flatMap((beta, index) => buildAttempts(beta, sample.betas[index]))
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
  };
}
