export type TransferServices = object;

/** A file outside the app that the user picked or opened. */
export interface SourceFile {
  uri: string;
}
