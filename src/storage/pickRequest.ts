import { z } from 'zod';

import { DISCIPLINES } from '@/domain/types';

const detailsSchema = z.object({
  name: z.string(),
  discipline: z.enum(DISCIPLINES),
  grade: z.string(),
  location: z.string(),
});

const purposeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('newClimb'), details: detailsSchema }),
  z.object({ type: z.literal('climbFromVideo'), details: detailsSchema }),
  z.object({ type: z.literal('betaFromVideo'), climbId: z.string() }),
  z.object({ type: z.literal('wallPhoto'), climbId: z.string() }),
  z.object({ type: z.literal('detailPhoto'), climbId: z.string() }),
  z.object({ type: z.literal('attachment'), climbId: z.string(), holdId: z.string().optional() }),
]);

export const requestSchema = z.object({
  purpose: purposeSchema,
  kind: z.enum(['photo', 'video']),
  source: z.enum(['camera', 'library']),
});

/** What a pick is for, with all that `InterruptedPickListener` needs to finish it. */
export type PickPurpose = z.infer<typeof purposeSchema>;
export type PickRequest = z.infer<typeof requestSchema>;
