export { ImportScreen } from './screens/ImportScreen';
export { IncomingFileListener } from './components/IncomingFileListener';
export { ShareClimbSheet } from './components/ShareClimbSheet';
export { usePickBetaFiles } from './hooks/usePickBetaFiles';
export { backUpClimbs, type BackupResult, countSavedClimbs } from './services/backUpClimbs';
