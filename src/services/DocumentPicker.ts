import type { SourceFile } from './SourceFile';

export interface DocumentPicker {
  /** Empty if the user cancels. */
  pickFiles(): Promise<SourceFile[]>;
}
