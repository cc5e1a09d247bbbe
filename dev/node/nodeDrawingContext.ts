import { readFileSync } from 'node:fs';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { createDrawingContext, type DrawingContext, type SkiaApi } from '@/services/DrawingContext';

const FONT_PATH = require
  .resolve('@expo-google-fonts/assistant/package.json')
  .replace('package.json', '700Bold/Assistant_700Bold.ttf');

/** Skia for scripts. Jest has its own instance, which it exports as `Skia`. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  // The package declares its types once for each module format, and they do not unify.
  return JsiSkApi(await initializeCanvasKit()) as unknown as SkiaApi;
}

export function createNodeDrawingContext(skia: SkiaApi): DrawingContext {
  return createDrawingContext(skia, skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH))));
}
