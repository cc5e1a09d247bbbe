export { WallEditorScreen } from './screens/WallEditorScreen';
