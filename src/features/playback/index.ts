export { AutoViewportButton } from './components/AutoViewportButton';
export { KeepAwakeWhileFocused } from './components/KeepAwakeWhileFocused';
export { PlaybackCanvas } from './components/PlaybackCanvas';
export { PlaybackControls } from './components/PlaybackControls';
export { type AutoViewportController, useAutoViewport } from './hooks/useAutoViewport';
export { type Playback, usePlayback } from './hooks/usePlayback';
export { getRouteBounds } from './rules/autoViewport';
export { PlaybackScreen } from './screens/PlaybackScreen';
