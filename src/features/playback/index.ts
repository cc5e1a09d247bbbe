export { PlaybackScreen } from './screens/PlaybackScreen';
