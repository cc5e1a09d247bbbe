import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { LIMBS } from '@/domain/types';
import { limbColors, wallColors } from '@/theme';

import { BONES, type Landmarks } from '../tracking/landmarks';

function toPercentage(fraction: number): string {
  return `${fraction * 100}%`;
}

/** `landmarks` are in fractions of the parent's size. */
export function LandmarkOverlay({ landmarks }: { landmarks: Landmarks }): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {BONES.map(([from, to]) => (
        <Line
          key={to}
          x1={toPercentage(landmarks[from].x)}
          y1={toPercentage(landmarks[from].y)}
          x2={toPercentage(landmarks[to].x)}
          y2={toPercentage(landmarks[to].y)}
          stroke={wallColors.highlight}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      {LIMBS.map((limb) => (
        <Circle
          key={limb}
          cx={toPercentage(landmarks[limb].x)}
          cy={toPercentage(landmarks[limb].y)}
          r={5}
          fill={limbColors[limb]}
          stroke={wallColors.outline}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
