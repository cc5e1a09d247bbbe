import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // Skia binds to CanvasKit when it is first imported, so the app must be imported afterwards.
  // The dev server cannot serve an import() chunk of a workspace project, hence require().
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  await require('./browser/startPreview').startPreview();
}

loadPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start: ${String(error)}`;
});
