export const DISCIPLINES = ['boulder', 'sport', 'trad'] as const;
export const HOLD_TYPES = [
  'crimp',
  'jug',
  'sloper',
  'pinch',
  'pocket',
  'edge',
  'undercling',
  'sidepull',
  'volume',
  'foothold',
] as const;
export const HOLD_ROLES = ['start', 'finish'] as const;
export const PROTECTION_KINDS = ['bolt', 'cam', 'nut', 'quickdraw', 'anchor'] as const;
export const LIMBS = ['LH', 'RH', 'LF', 'RF'] as const;
export const JOINT_NAMES = [
  'neck',
  'pelvis',
  'leftElbow',
  'rightElbow',
  'leftKnee',
  'rightKnee',
] as const;
export const TECHNIQUES = [
  'dyno',
  'mantle',
  'heelHook',
  'toeHook',
  'flag',
  'dropKnee',
  'gaston',
  'undercling',
  'lockOff',
  'match',
  'smear',
  'rest',
  'deadpoint',
  'bump',
  'cross',
  'rockOver',
  'kneebar',
  'jam',
  'stem',
] as const;
export const MEDIA_KINDS = ['photo', 'voice', 'video', 'link'] as const;

export type Discipline = (typeof DISCIPLINES)[number];
export type HoldType = (typeof HOLD_TYPES)[number];
export type HoldRole = (typeof HOLD_ROLES)[number];
export type JointName = (typeof JOINT_NAMES)[number];
export type ProtectionKind = (typeof PROTECTION_KINDS)[number];
export type Limb = (typeof LIMBS)[number];
export type Technique = (typeof TECHNIQUES)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MediaSource = 'camera' | 'library';

/** Normalised (0 to 1 of the canvas's width and height) unless its name gives another space. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Hold extends Point {
  id: string;
  /** Null until the user picks one. */
  type: HoldType | null;
  role: HoldRole | null;
  /** Radius as a fraction of the canvas's width. */
  size: number;
  /** Clockwise degrees. */
  rotation: number;
  label: string;
}

export interface Protection extends Point {
  id: string;
  kind: ProtectionKind;
  note: string;
}

export interface TextLabel extends Point {
  id: string;
  text: string;
  /** Thousandths of the canvas's width. */
  fontSize: number;
}

export interface FreePoint extends Point {
  state: 'freePoint';
}

export type LimbTarget = { state: 'onHold'; holdId: string } | FreePoint;
export type LimbPosition = LimbTarget | { state: 'released' };

/** A limb with no entry is unset. */
export type LimbPositions = Partial<Record<Limb, LimbPosition>>;

/** The points can lie outside the canvas. */
export type Joints = Partial<Record<JointName, Point>>;

export interface Move {
  id: string;
  /** Only the limbs that this move sets; the others carry over. */
  limbs: LimbPositions;
  technique: Technique | null;
  note: string;
  /** Name of the section that starts at this move. */
  sectionName: string | null;
  /** The protection that this move clips or places. */
  protectionId: string | null;
  /** The time in the beta's video at which the move ends. */
  videoTimeMs: number | null;
  /** The climber's bounds at `videoTimeMs`, in fractions of the frame. */
  videoRect: Rect | null;
  /** Hints for `solveSkeleton`, from a video or a drag. */
  joints: Joints | null;
  /** True if video analysis had low confidence in the move. */
  needsReview: boolean;
}

export interface Attempt {
  id: string;
  betaId: string | null;
  /** `sent` means that it reached the top, which for a link is not a send. */
  outcome: 'sent' | 'fell';
  /** The first move of a link; null for an attempt from the ground. */
  startMoveId: string | null;
  /** Replaces `startMoveId` in a link that has no beta. It can lie outside the canvas. */
  startPoint: Point | null;
  /** The move of a fall, if it is known. */
  moveId: string | null;
  /** Replaces `moveId` in a fall that has no beta. It can lie outside the canvas. */
  fallPoint: Point | null;
  note: string;
  createdAt: string;
}

export interface Beta {
  id: string;
  name: string;
  /** Never empty. */
  moves: Move[];
  /** The id of a video in the climb's `media`. */
  videoId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface MediaItem {
  id: string;
  ownerType: 'climb' | 'hold';
  ownerId: string;
  kind: MediaKind;
  /** A link's URL; otherwise a FileStore path. The file is absent if an import lacked it. */
  uri: string;
  durationMs: number | null;
  title: string;
  createdAt: string;
}

/** A closer photo of a part of the canvas. Its size is in its own pixels. */
export interface DetailPhoto extends Size {
  id: string;
  /** A FileStore path. The file is absent if an import lacked it. */
  uri: string;
  /** Four canvas points, clockwise from the photo's top left. They can lie outside the canvas. */
  corners: Point[];
}

/** The reference points of the latest photo replacement: two pairs, or four. */
export interface PhotoAlignment {
  fromPoints: Point[];
  toPoints: Point[];
}

export interface ClimbDetails {
  name: string;
  discipline: Discipline;
  grade: string;
  location: string;
}

export interface ClimbCanvas {
  canvasType: 'photo' | 'blank';
  /** A FileStore path. */
  photoUri: string | null;
  photoWidth: number;
  photoHeight: number;
}

export interface Climb extends ClimbDetails, ClimbCanvas {
  id: string;
  /** FileStore path of the climb's files. Generated, because an imported `id` is untrusted. */
  mediaDirectory: string;
  /** The id of the climb that an import duplicated. Further duplicates keep it. */
  originId: string | null;
  isArchived: boolean;
  approachNotes: string;
  conditionsNotes: string;
  /** Multiplies the body height that is estimated from each beta. */
  skeletonScale: number;
  createdAt: string;
  updatedAt: string;
  holds: Hold[];
  protection: Protection[];
  labels: TextLabel[];
  detailPhotos: DetailPhoto[];
  betas: Beta[];
  /** Oldest first. */
  attempts: Attempt[];
  media: MediaItem[];
  photoAlignment: PhotoAlignment | null;
}

export type ClimbStatus = 'untried' | 'project' | 'sent' | 'flashed';

/** Derived from the attempts. The other fields describe the last beta tried on a project. */
export interface ClimbProgress {
  status: ClimbStatus;
  maxMoveIndex: number | null;
  moveCount: number;
}

/** A hold's `x`, `y` and `size` in whole thousandths, which keeps a long list quick to load. */
export type PackedRing = [x: number, y: number, size: number];

export interface ClimbSummary
  extends
    ClimbDetails,
    ClimbCanvas,
    ClimbProgress,
    Pick<Climb, 'id' | 'mediaDirectory' | 'isArchived' | 'updatedAt'> {
  betaCount: number;
  /** The holds, or for a climb that has none, the free points of its first beta, with size 0. */
  rings: PackedRing[];
}

export type ClimbEdit = (climb: Climb) => Climb;
