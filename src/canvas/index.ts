// Code that must run without React Native imports from shapes/ and renderers/ by path instead.
export { GlyphIcon } from './components/GlyphIcon';
export { HintStrip } from './components/HintStrip';
export { LimbBadge } from './components/LimbBadge';
export { ResetViewButton } from './components/ResetViewButton';
export type { WallAccessibility } from './components/wallAccessibility';
export { WallCanvas, type WallCanvasProps } from './components/WallCanvas';
export { WallLayout } from './components/WallLayout';
export { type DragController, useDrag } from './hooks/useDrag';
export { useLimbDrag } from './hooks/useLimbDrag';
export { useRevealPoint } from './hooks/useRevealPoint';
export { useAnnotationShapes, usePoseSequence, usePoseShapes } from './hooks/useShapes';
export { useViewport, type ViewportController } from './hooks/useViewport';
