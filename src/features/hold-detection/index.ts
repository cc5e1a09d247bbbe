export { HoldDetectionScreen } from './screens/HoldDetectionScreen';
