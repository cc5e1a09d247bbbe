export { BetaEditorScreen } from './screens/BetaEditorScreen';
