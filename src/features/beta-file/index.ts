export { ImportScreen } from './screens/ImportScreen';
export { IncomingFileListener } from './components/IncomingFileListener';
export { ShareClimbSheet } from './components/ShareClimbSheet';
