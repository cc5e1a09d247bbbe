export { ClimbMediaTab } from './components/ClimbMediaTab';
export { HoldMediaSection } from './components/HoldMediaSection';
export { HoldMediaStrip } from './components/HoldMediaStrip';
export { MediaThumbnail } from './components/MediaThumbnail';
export { usePreparedThumbnails, useThumbnailUri } from './hooks/useThumbnailUri';
export { useVideoPicker } from './hooks/useVideoPicker';
export { MediaViewerScreen } from './screens/MediaViewerScreen';
export { attachPickedFile } from './services/attachMedia';
export { getMediaTitle } from './rules/getMediaTitle';
