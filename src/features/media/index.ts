export { MediaViewerScreen } from './screens/MediaViewerScreen';
export { HoldMediaSection } from './components/HoldMediaSection';
