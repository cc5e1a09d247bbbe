export { ErrorBoundary } from './components/ErrorBoundary';
export { RuntimeProvider } from './components/RuntimeProvider';
