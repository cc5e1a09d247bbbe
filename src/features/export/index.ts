export { ExportScreen } from './screens/ExportScreen';
