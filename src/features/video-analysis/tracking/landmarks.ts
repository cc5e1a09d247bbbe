import { clamp, getDistance, interpolatePoint } from '@/domain/geometry';
import type { JointName, Limb, Point } from '@/domain/types';

export interface Landmark extends Point {
  /** From 0 to 1: how well the image locates the point. It is low for a hidden one. */
  confidence: number;
}

export type LandmarkName = Limb | JointName | 'leftShoulder' | 'rightShoulder';

/** In pixels. A limb's landmark is its hand or its toe. */
export type Landmarks = Record<LandmarkName, Landmark>;

export function mapLandmarks<Value>(
  values: Record<LandmarkName, Value>,
  transform: (value: Value) => Landmark,
): Landmarks {
  return {
    LH: transform(values.LH),
    RH: transform(values.RH),
    LF: transform(values.LF),
    RF: transform(values.RF),
    neck: transform(values.neck),
    pelvis: transform(values.pelvis),
    leftElbow: transform(values.leftElbow),
    rightElbow: transform(values.rightElbow),
    leftKnee: transform(values.leftKnee),
    rightKnee: transform(values.rightKnee),
    leftShoulder: transform(values.leftShoulder),
    rightShoulder: transform(values.rightShoulder),
  };
}

export function getTorsoCenter({ neck, pelvis }: Landmarks): Point {
  return interpolatePoint(neck, pelvis, 0.5);
}

/** Leaning back shortens the torso in the image, but not the width of the shoulders. */
export function getTorsoLength({ neck, pelvis, leftShoulder, rightShoulder }: Landmarks): number {
  return Math.max(getDistance(neck, pelvis), 1.4 * getDistance(leftShoulder, rightShoulder));
}

/** Pairs of landmarks that a limb or the torso connects. */
export const BONES: [LandmarkName, LandmarkName][] = [
  ['neck', 'pelvis'],
  ['leftShoulder', 'rightShoulder'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'LH'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'RH'],
  ['pelvis', 'leftKnee'],
  ['leftKnee', 'LF'],
  ['pelvis', 'rightKnee'],
  ['rightKnee', 'RF'],
];

export function getHeadCenter({ neck, pelvis }: Landmarks): Point {
  return interpolatePoint(pelvis, neck, 1.3);
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const fraction = clamp(dotProduct / (getDistance(from, to) ** 2 || 1), 0, 1);
  return getDistance(point, interpolatePoint(from, to, fraction));
}
