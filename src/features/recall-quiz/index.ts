export { RecallQuizScreen } from './screens/RecallQuizScreen';
