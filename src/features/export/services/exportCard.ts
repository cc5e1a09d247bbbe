import { assertNotCancelled, assertSpaceAvailable } from '@/services/longTask';
import { writeOutputFile } from '@/storage/outputFiles';

import { renderCard } from '../drawing/renderCard';
import { getExportFileName } from '../rules/exportText';
import type { Exporter } from '../types';

const ESTIMATED_BYTE_COUNT = 4_000_000;
const CARD_PIXEL_WIDTH = 1080;

export const exportCard: Exporter = async (runtime, source, task) => {
  const { services } = runtime;
  await assertSpaceAvailable(services.files, ESTIMATED_BYTE_COUNT);
  const bytes = await renderCard(runtime, source, CARD_PIXEL_WIDTH, task);
  return writeOutputFile(services, getExportFileName(source, 'jpg'), async (path) => {
    await services.files.writeBytes(path, bytes);
    assertNotCancelled(task.signal);
  });
};
