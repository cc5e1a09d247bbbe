/** A file outside the app that the user picked or opened. */
export interface SourceFile {
  uri: string;
  /** For display only. A file that another app opens has none. */
  name?: string;
}
