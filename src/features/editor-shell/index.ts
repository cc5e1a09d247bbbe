export { EditorCanvas } from './components/EditorCanvas';
export { EditorPanel } from './components/EditorPanel';
export { EditorScreen } from './components/EditorScreen';
export { ToolButton } from './components/ToolButton';
export { useEditorViewport } from './hooks/useEditorViewport';
