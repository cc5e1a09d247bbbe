export { ClimbDetailScreen } from './screens/ClimbDetailScreen';
