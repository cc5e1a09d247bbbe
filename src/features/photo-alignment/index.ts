export { useRegistration } from './hooks/useRegistration';
export { useReplaceUnmarkedPhoto } from './hooks/useReplaceUnmarkedPhoto';
export { PhotoAlignmentScreen } from './screens/PhotoAlignmentScreen';
export { PhotoCropScreen } from './screens/PhotoCropScreen';
