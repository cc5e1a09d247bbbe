import type {
  ClimbDetails,
  HoldRole,
  HoldType,
  Limb,
  ProtectionKind,
  Rect,
  Size,
  Technique,
} from '@/domain/types';

import type { Painter } from './painter';

export interface SampleHold {
  type: HoldType;
  x: number;
  y: number;
  size: number;
  label?: string;
  role?: HoldRole;
}

/** A limb's value is the key of a sample hold, or null to release it. */
export interface SampleMove extends Partial<Record<Limb, string | null>> {
  technique?: Technique;
  note?: string;
  sectionName?: string;
  /** The key of a sample protection. */
  clip?: string;
}

export interface SampleBeta {
  name: string;
  moves: SampleMove[];
  /** One for each day up to today: the index of the move of a fall, or null for a send. */
  attempts?: (number | null)[];
}

export interface SampleClimb {
  id: string;
  details: ClimbDetails & { approachNotes: string; conditionsNotes: string; skeletonScale: number };
  photoSize: Size;
  drawWall: (painter: Painter, holds: SampleHold[]) => void;
  /** The normalised area of a detail photo. */
  detailArea?: Rect;
  holds: Record<string, SampleHold>;
  protection: Record<string, { kind: ProtectionKind; x: number; y: number; note: string }>;
  labels: { text: string; x: number; y: number; fontSize: number }[];
  betas: SampleBeta[];
  /** Each beta gets a drawn video. `photoSize` must then be 3:4. */
  hasVideos?: boolean;
}
