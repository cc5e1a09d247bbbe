export { VideoAnalysisScreen } from './screens/VideoAnalysisScreen';
