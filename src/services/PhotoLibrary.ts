export interface PhotoLibrary {
  /** Adds a FileStore image or video, after asking for permission where the system needs it. */
  saveFile(path: string): Promise<'saved' | 'denied'>;
}
