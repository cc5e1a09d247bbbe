export { ReplacePhotoSheet } from './components/ReplacePhotoSheet';
export { PhotoAlignmentScreen } from './screens/PhotoAlignmentScreen';
export { PhotoCropScreen } from './screens/PhotoCropScreen';
