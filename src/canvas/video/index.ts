export { useVideo, type Video } from './useVideo';
export { VideoScrubber } from './VideoScrubber';
export { VideoSurface } from './VideoSurface';
