import type { SourceFile } from './SourceFile';

/** Files that other apps open in this one. */
export interface IncomingFiles {
  /** Delivers each file once, including the one that launched the app. Returns `unsubscribe`. */
  subscribe(listener: (sourceFiles: SourceFile[]) => void): () => void;
}
