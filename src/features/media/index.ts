export { ClimbMediaTab } from './components/ClimbMediaTab';
export { HoldMediaSection } from './components/HoldMediaSection';
export { HoldMediaStrip } from './components/HoldMediaStrip';
export { useThumbnailUri } from './hooks/useThumbnailUri';
export { MediaViewerScreen } from './screens/MediaViewerScreen';
export { attachPickedFile } from './services/attachMedia';
export { getMediaTitle } from './rules/getMediaTitle';
