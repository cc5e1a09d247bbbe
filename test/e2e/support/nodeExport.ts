import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { fileURLToPath } from 'node:url';

import { toPhotoCanvas } from '@/storage/photos';
import { createNodeServices } from '@dev/node/createNodeServices';
import { loadNodeSkia } from '@dev/node/nodeDrawingContext';

import { generateWallPhoto } from '../../../bench/generateWallPhoto';

const PHOTO_SIZE = { width: 750, height: 1000 };

/** The app's real encoder and a Chromium printer, with a wall photo in their file store. */
export async function createExportRuntime(testContext: TestContext) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-export-'));
  testContext.after(() => rmSync(rootDirectory, { recursive: true }));
  const skia = await loadNodeSkia();
  const services = await createNodeServices(skia, rootDirectory);
  await services.files.writeBytes('wall.jpg', generateWallPhoto(skia, PHOTO_SIZE, 1));
  return {
    services,
    drawing: await services.loadDrawingContext(),
    photoCanvas: toPhotoCanvas({ path: 'wall.jpg', ...PHOTO_SIZE }),
    resolvePath: (storePath: string) => fileURLToPath(services.files.getUri(storePath)),
  };
}

/** Returns the program's output. The test fails if it reports any error. */
export function runProgram(command: string, ...args: string[]) {
  const { error, status, stdout, stderr } = spawnSync(command, args, { maxBuffer: 2 ** 28 });
  assert.ifError(error);
  assert.deepEqual({ status, stderr: stderr.toString() }, { status: 0, stderr: '' });
  return stdout;
}
