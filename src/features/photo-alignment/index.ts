export { ReplacePhotoSheet } from './components/ReplacePhotoSheet';
export { useReplaceUnmarkedPhoto } from './hooks/useReplaceUnmarkedPhoto';
export { PhotoAlignmentScreen } from './screens/PhotoAlignmentScreen';
export { PhotoCropScreen } from './screens/PhotoCropScreen';
