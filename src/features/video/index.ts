export { LinkBetaScreen } from './screens/LinkBetaScreen';
export { LinkVideoScreen } from './screens/LinkVideoScreen';
export { MoveTimingScreen } from './screens/MoveTimingScreen';
export { VideoPlayerScreen } from './screens/VideoPlayerScreen';
