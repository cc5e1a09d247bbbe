/** A file outside the app that the user picked or opened. */
export interface SourceFile {
  uri: string;
  /** For display only. A file that another app opens has none. */
  name?: string;
}

export interface DocumentPicker {
  /** Empty if the user cancels. */
  pickFiles(): Promise<SourceFile[]>;
}

/** Files that other apps open in this one. */
export interface IncomingFiles {
  /** Delivers each file once, including the one that launched the app. Returns `unsubscribe`. */
  subscribe(listener: (sourceFiles: SourceFile[]) => void): () => void;
}

export interface TransferServices {
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  /** Puts the file's content at a FileStore path. Call it once: a temporary source is moved. */
  stageSourceFile: (sourceFile: SourceFile, path: string) => Promise<void>;
}
