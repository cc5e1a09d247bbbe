export { useMoveTimes } from './useMoveTimes';
export { useUncoveredFigure } from './useUncoveredFigure';
export { useVideo, type Video } from './useVideo';
export { type StudyRate, VideoRateButton } from './VideoRateButton';
export { VideoScrubber } from './VideoScrubber';
export { VideoSurface } from './VideoSurface';
export { type VideoLayout, WallWithVideo, type WallWithVideoProps } from './WallWithVideo';
