export { GearListScreen } from './screens/GearListScreen';
