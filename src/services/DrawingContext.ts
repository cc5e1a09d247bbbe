import type {
  SkColor,
  SkData,
  SkFont,
  Skia,
  SkParagraphBuilder,
  SkPath,
  SkPicture,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export const DRAWING_FONT_FAMILY = 'Assistant';

/** Text is laid out at this size and scaled, so that hinting does not depend on the zoom. */
export const REFERENCE_FONT_SIZE = 100;

/** Drawing code takes Skia as a parameter so that it also runs in Node, without React Native. */
export interface DrawingContext {
  skia: SkiaApi;
  font: SkFont;
  fontProvider: SkTypefaceFontProvider;
  /** Shared, on the JS thread only: each native builder counts as 1 MB until it is collected. */
  paragraphBuilder: SkParagraphBuilder;
  // Caches. The UI runtime fills its own copy of each.
  colors: Map<string, SkColor>;
  svgPaths: Map<string, SkPath>;
  textWidths: Map<string, number>;
  /** Symbols, and paragraphs at REFERENCE_FONT_SIZE, by content and style. */
  pictures: Map<string, SkPicture>;
}

export function createDrawingContext(skia: SkiaApi, fontData: SkData): DrawingContext {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) throw new Error('fontData is not a font that FreeType can read');
  const fontProvider = skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, DRAWING_FONT_FAMILY);
  return {
    skia,
    font: skia.Font(typeface, REFERENCE_FONT_SIZE),
    fontProvider,
    paragraphBuilder: skia.ParagraphBuilder.Make({}, fontProvider),
    colors: new Map(),
    svgPaths: new Map(),
    textWidths: new Map(),
    pictures: new Map(),
  };
}
