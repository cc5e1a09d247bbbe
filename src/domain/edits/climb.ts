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
    originId: null,
    isArchived: false,
    approachNotes: '',
    conditionsNotes: '',
    skeletonScale: 1,
    updatedAt: fields.createdAt,
    holds: [],
    protection: [],
    labels: [],
    detailPhotos: [],
    betas: [],
    attempts: [],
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
