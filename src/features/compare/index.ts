export { CompareScreen } from './screens/CompareScreen';
