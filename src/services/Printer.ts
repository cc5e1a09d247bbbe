import type { Size } from '@/domain/types';

/** In points of 1/72 inch. */
export interface PageLayout extends Size {
  margin: number;
}

/** TrueType files in base64. */
export interface PrintFonts {
  regular: string;
  bold: string;
}

export interface Printer {
  /** The web view that prints cannot see the app's fonts, so the HTML has to embed them. */
  loadFonts(): Promise<PrintFonts>;
  /** Returns the URI of a temporary PDF for FileStore.moveFromUri. It cannot be cancelled. */
  printToFile(html: string, page: PageLayout): Promise<string>;
}
