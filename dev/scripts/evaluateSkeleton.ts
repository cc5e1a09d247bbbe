import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { buildPoseSequence, getPoseFrame } from '@/canvas/shapes/poseFrames';
import { getJoints } from '@/canvas/skeleton/joints';
import type { ContactPoints } from '@/canvas/skeleton/types';
import { createMove } from '@/domain/edits/moves';
import { getDistance, toNormalizedPoint } from '@/domain/geometry';
import { getMean } from '@/domain/statistics';
import { JOINT_NAMES, type Joints, type LimbPositions, LIMBS, type Size } from '@/domain/types';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const stanceSchema = z.object({
  contacts: z.partialRecord(z.enum(LIMBS), pointSchema),
  bodyHeight: z.number().positive(),
  joints: z.record(z.enum(JOINT_NAMES), pointSchema),
});
const labelsSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  stances: z.array(stanceSchema).min(1),
});

/** Solves the stances as the moves of a beta on a photo with no holds. */
function solveJoints(size: Size, contactsByStance: ContactPoints[]): Required<Joints>[] {
  const moves = contactsByStance.map((contacts, index) => {
    const limbs: LimbPositions = {};
    for (const limb of LIMBS) {
      const point = contacts[limb];
      limbs[limb] = point
        ? { state: 'freePoint', ...toNormalizedPoint(point, size) }
        : { state: 'released' };
    }
    return createMove(String(index), limbs);
  });
  const sequence = buildPoseSequence(
    {
      canvasType: 'photo',
      photoUri: null,
      photoWidth: size.width,
      photoHeight: size.height,
      holds: [],
      protection: [],
      skeletonScale: 1,
    },
    moves,
  );
  return moves.map((_move, index) => getJoints(getPoseFrame(sequence, index).skeleton));
}

function evaluateSkeleton(): void {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run eval:skeleton -- <directory> [--output <file>]');
  }
  const [directory] = positionals;
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`directory ${directory} has no .json file`);

  const jointsByName: Record<string, Joints[]> = {};
  const fileErrors = fileNames.map((fileName) => {
    const { name } = path.parse(fileName);
    const { stances, ...size } = labelsSchema.parse(
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    );
    const solvedJoints = solveJoints(
      size,
      stances.map(({ contacts }) => contacts),
    );
    jointsByName[name] = solvedJoints;
    const error = getMean(
      stances.flatMap(({ joints, bodyHeight }, index) =>
        JOINT_NAMES.map(
          (joint) => getDistance(joints[joint], solvedJoints[index][joint]) / bodyHeight,
        ),
      ),
    );
    console.log(`${name} (${stances.length} stances): ${error.toFixed(3)}`);
    return error;
  });
  console.log(`Mean joint error: ${getMean(fileErrors).toFixed(3)} body heights`);
  if (values.output) writeFileSync(values.output, JSON.stringify(jointsByName));
}

try {
  evaluateSkeleton();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
