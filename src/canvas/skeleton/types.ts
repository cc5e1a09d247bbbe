import type { Joints, Limb, Point, Size, Technique } from '@/domain/types';

// Every point and length is in canvas pixels. The climber is seen from behind.

/** The points of the limbs that touch the wall. */
export type ContactPoints = Partial<Record<Limb, Point>>;

/** The keys are in the order in which the techniques began. */
export type LimbTechniques = Partial<Record<Limb, Technique>>;

/** The solver's input for one move. */
export interface Stance {
  contacts: ContactPoints;
  /** The move's own technique. */
  technique: Technique | null;
  limbTechniques: LimbTechniques;
  jointHints: Joints;
  bodyHeight: number;
  /** How far a camera below the climber displaces the torso upwards, in body heights. */
  parallax: number;
  canvasSize: Size;
}

export interface Torso {
  /** Midway between the shoulders. */
  neck: Point;
  pelvis: Point;
}

/** The shape of a hand. */
export type Grip = 'closed' | 'cupped' | 'flat' | 'open' | 'thumbDown';

export interface LimbChain {
  /** Shoulder or hip. */
  root: Point;
  /** Elbow or knee. */
  joint: Point;
  /** Wrist or ankle. */
  base: Point;
  /** Thumb or heel. */
  corner: Point;
  /** Fingertips or toe. */
  tip: Point;
  /** The point of the hand or shoe that touches the wall. */
  end: Point;
  grip: Grip;
  /** The technique that shapes the limb. */
  technique: Technique | null;
}

export interface Skeleton extends Torso, Record<Limb, LimbChain> {
  head: Point;
  /** Where the chest faces: -1 is left, 0 the wall and 1 right. */
  turn: number;
  /** Where the head faces, on the same scale. */
  gaze: number;
  bodyHeight: number;
}
