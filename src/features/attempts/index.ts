export { AttemptsScreen } from './screens/AttemptsScreen';
export { LogAttemptScreen } from './screens/LogAttemptScreen';
