import type { PropsWithChildren, ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Climb } from '@/domain/types';

import type { WallAccessibility } from './wallAccessibility';
import { WallCanvas } from './WallCanvas';
import type { ClimberPosition } from '../autoViewport';
import type { AutoViewportController } from '../hooks/useAutoViewport';
import { useAnnotationShapes, usePoseShapes } from '../hooks/useShapes';
import { getPoseFrame } from '../shapes/poseFrames';
import { useUncoveredFigure } from '../video/useUncoveredFigure';

interface PlaybackCanvasProps extends ClimberPosition, PropsWithChildren {
  climb: Climb;
  moveProgress: DerivedValue<number>;
  autoViewport: AutoViewportController;
  accessibility: WallAccessibility;
}

/** The wall with one beta's climber. */
export function PlaybackCanvas({
  climb,
  sequence,
  moveIndex,
  moveProgress,
  autoViewport: { viewport, setIsManual },
  accessibility,
  children,
}: PlaybackCanvasProps): ReactElement {
  const staticShapes = useAnnotationShapes(climb, viewport, sequence);
  const movingShapes = usePoseShapes(sequence, moveIndex, moveProgress, viewport);
  useUncoveredFigure(getPoseFrame(sequence, moveIndex), viewport);
  return (
    <WallCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={staticShapes}
      movingShapes={movingShapes}
      accessibility={accessibility}
      onViewportGesture={() => setIsManual(true)}
    >
      {children}
    </WallCanvas>
  );
}
