export { ClimbStatusRow } from './components/ClimbStatusRow';
export { AttemptsScreen } from './screens/AttemptsScreen';
export { LogAttemptScreen } from './screens/LogAttemptScreen';
