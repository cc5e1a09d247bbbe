import type { Climb, ClimbCanvas, ClimbDetails } from '../types';

export const BLANK_CANVAS: ClimbCanvas = {
  canvasType: 'blank',
  photoUri: null,
  photoWidth: 1000,
  photoHeight: 1500,
};

type NewClimb = ClimbDetails & ClimbCanvas & Pick<Climb, 'id' | 'mediaDirectory' | 'createdAt'>;

export function createClimb(fields: NewClimb): Climb {
  return {
    ...fields,
    approachNotes: '',
    conditionsNotes: '',
    skeletonScale: 1,
    updatedAt: fields.createdAt,
    holds: [],
    protection: [],
    labels: [],
    betas: [],
    media: [],
    photoAlignment: null,
  };
}

/** Sets `updatedAt` on the climb and on each beta that differs from `previousClimb`'s. */
export function stampEditTime(previousClimb: Climb, climb: Climb, updatedAt: string): Climb {
  if (climb.betas === previousClimb.betas) return { ...climb, updatedAt };
  const betas = climb.betas.map((beta) =>
    previousClimb.betas.includes(beta) ? beta : { ...beta, updatedAt },
  );
  return { ...climb, betas, updatedAt };
}

/** The FileStore paths that the climb's rows refer to. */
export function listFilePaths(climb: Climb): string[] {
  const mediaPaths = climb.media.filter(({ kind }) => kind !== 'link').map(({ uri }) => uri);
  return climb.photoUri ? [climb.photoUri, ...mediaPaths] : mediaPaths;
}
