// Code that must run without React Native imports from shapes/ and renderers/ by path instead.
export { AutoViewportButton } from './components/AutoViewportButton';
export { GlyphIcon } from './components/GlyphIcon';
export { HintStrip } from './components/HintStrip';
export { LimbBadge } from './components/LimbBadge';
export { PlaybackCanvas } from './components/PlaybackCanvas';
export { PlaybackControls } from './components/PlaybackControls';
export { ResetViewButton } from './components/ResetViewButton';
export { StepBanner } from './components/StepBanner';
export type { WallAccessibility } from './components/wallAccessibility';
export { WallCanvas, type WallCanvasProps } from './components/WallCanvas';
export { WallLayout } from './components/WallLayout';
export { type AutoViewportController, useAutoViewport } from './hooks/useAutoViewport';
export { type DragController, useDrag } from './hooks/useDrag';
export { useJointDrag } from './hooks/useJointDrag';
export { useLimbDrag } from './hooks/useLimbDrag';
export {
  type MoveRequest,
  type Playback,
  type PlaybackOptions,
  type TimerPlayback,
  usePlayback,
} from './hooks/usePlayback';
export { useRevealPoint } from './hooks/useRevealPoint';
export { useAnnotationShapes, usePoseSequence, usePoseShapes } from './hooks/useShapes';
export { useViewport, type ViewportController } from './hooks/useViewport';
