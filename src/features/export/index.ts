export { ExportScreen } from './screens/ExportScreen';
export { ShareSheet } from './components/ShareSheet';
