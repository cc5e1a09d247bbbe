/** A directory outside the app that the user picked. */
export interface OutputDirectory {
  /** Copies the FileStore file under its own name, or a numbered one if that name is taken. */
  saveFile(path: string): Promise<void>;
  createSubdirectory(name: string): Promise<OutputDirectory>;
}

export interface Sharing {
  /** Opens the share sheet for a FileStore file. It resolves the same way on cancel. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Null if the user cancels. */
  pickDirectory(): Promise<OutputDirectory | null>;
}

/** "Arete.beta" for `copyNumber` 1, then "Arete (2).beta". */
export function getNumberedName(name: string, copyNumber: number): string {
  return copyNumber === 1 ? name : name.replace(/(\.[^.]+)?$/, ` (${copyNumber})$1`);
}
