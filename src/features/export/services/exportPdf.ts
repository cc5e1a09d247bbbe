import { assertNotCancelled, assertSpaceAvailable } from '@/services/longTask';
import { removeTemporaryFile } from '@/storage/mediaFiles';
import { writeOutputFile } from '@/storage/outputFiles';

import { buildGuideHtml } from '../guide/buildGuideHtml';
import { getExportFileName } from '../rules/exportText';
import { getPageLayout } from '../rules/pageLayout';
import type { Exporter } from '../types';
import { waitForNativeCall } from './waitForNativeCall';

const ESTIMATED_BYTE_COUNT = 5_000_000;
/** Printing takes the rest, and reports no progress. */
const HTML_PROGRESS_FRACTION = 0.6;

export const exportPdf: Exporter = async (runtime, source, { signal, onProgress }) => {
  const { services } = runtime;
  await assertSpaceAvailable(services.files, ESTIMATED_BYTE_COUNT);
  const page = getPageLayout(services.getRegionCode());
  const html = await buildGuideHtml(runtime, source, page, {
    signal,
    onProgress: (fraction) => onProgress(fraction * HTML_PROGRESS_FRACTION),
  });
  onProgress(HTML_PROGRESS_FRACTION);

  return writeOutputFile(services, getExportFileName(source, 'pdf'), async (path) => {
    const uri = await waitForNativeCall(
      services.clock,
      services.printer.printToFile(html, page),
      signal,
      (lateUri) => removeTemporaryFile(services, lateUri),
    );
    await services.files.moveFromUri(uri, path);
    assertNotCancelled(signal);
  });
};
