export { DetailPhotoList } from './components/DetailPhotoList';
export { AddDetailPhotoScreen } from './screens/AddDetailPhotoScreen';
export { EditDetailPhotoScreen } from './screens/EditDetailPhotoScreen';
