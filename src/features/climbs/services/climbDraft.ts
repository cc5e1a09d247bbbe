import { z } from 'zod';
import type { StateStorage } from 'zustand/middleware';

import { DISCIPLINES } from '@/domain/types';

const DRAFT_KEY = 'newClimbDraft';

const draftSchema = z.object({
  details: z.object({
    name: z.string(),
    discipline: z.enum(DISCIPLINES),
    grade: z.string(),
    location: z.string(),
  }),
  source: z.enum(['camera', 'library']),
});

/** The New Climb form. It is stored only while its photo is being picked. */
type ClimbDraft = z.infer<typeof draftSchema>;

export async function saveDraft(storage: StateStorage, draft: ClimbDraft): Promise<void> {
  await storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}

export async function removeDraft(storage: StateStorage): Promise<void> {
  await storage.removeItem(DRAFT_KEY);
}

export async function hasDraft(storage: StateStorage): Promise<boolean> {
  return (await storage.getItem(DRAFT_KEY)) !== null;
}

/** Returns the draft and removes it, so that it is restored once. */
export async function takeDraft(storage: StateStorage): Promise<ClimbDraft | null> {
  const json = await storage.getItem(DRAFT_KEY);
  if (json === null) return null;
  await removeDraft(storage);
  return draftSchema.parse(JSON.parse(json));
}
