import { assertSpaceAvailable } from '@/services/longTask';
import { writeOutputFile } from '@/storage/outputFiles';

import { createVideoRenderer } from '../drawing/videoRenderer';
import { loadVideoScene } from '../drawing/videoScene';
import { getExportFileName } from '../rules/exportText';
import type { Exporter } from '../types';
import { disposeBackground } from './loadBackground';

const ESTIMATED_BASE_BYTE_COUNT = 2_000_000;
const ESTIMATED_BYTES_PER_MOVE = 200_000;

export const exportVideo: Exporter = async (runtime, source, task) => {
  const { services } = runtime;
  await assertSpaceAvailable(
    services.files,
    ESTIMATED_BASE_BYTE_COUNT + source.beta.moves.length * ESTIMATED_BYTES_PER_MOVE,
  );
  const scene = await loadVideoScene(runtime, source, task.signal);
  const renderer = createVideoRenderer(scene);
  try {
    return await writeOutputFile(services, getExportFileName(source, 'mp4'), (path) =>
      services.videoEncoder.encodeVideo(renderer, path, task),
    );
  } finally {
    renderer.dispose();
    disposeBackground(scene.background);
  }
};
