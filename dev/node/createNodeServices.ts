import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { StateStorage } from 'zustand/middleware';

import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/Clock';
import type { SkiaApi } from '@/services/DrawingContext';
import { createLazyPoseModel } from '@/services/PoseModel';
import { createSoftwareVideoEncoder } from '@/services/video-encoder/softwareVideoEncoder';

import { createFakeAudioRecorder, playFakeAudio } from './fakeAudio';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeDrawingContext } from './nodeDrawingContext';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeImageProcessor } from './nodeImageProcessor';
import { createNodePhotoLibrary } from './nodePhotoLibrary';
import { createNodePrinter } from './nodePrinter';
import { getNodeRegionCode, ISO_FIRST_WEEKDAY } from './nodeRegion';
import { createNodeSharing } from './nodeSharing';
import { createNodeVideoFrames } from './nodeVideoFrames';
import { createFakeVideoPlayer } from '../fakes/fakeVideoPlayer';

function createMemoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/** Services for tests, benchmarks and scripts: real SQLite, Skia and files, and no user. */
export async function createNodeServices(
  skia: SkiaApi,
  rootDirectory: string,
  databaseBytes?: Uint8Array,
): Promise<AppServices> {
  const database = await openNodeDatabase(databaseBytes);
  const drawing = createNodeDrawingContext(skia);
  const files = createNodeFileStore(rootDirectory);
  return {
    createId: () => randomUUID(),
    getRegionCode: getNodeRegionCode,
    getFirstWeekday: () => ISO_FIRST_WEEKDAY,
    loadDrawingContext: async () => drawing,
    openDatabase: async () => database,
    openLink: async () => undefined,
    openSystemSettings: async () => undefined,
    createVideoThumbnail: (videoUri) =>
      Promise.reject(new Error(`Node has no video decoder for videoUri ${videoUri}`)),
    stageSourceFile: ({ uri }, path) =>
      cp(fileURLToPath(uri), fileURLToPath(files.getUri(path)), { dereference: true }),
    audioPlayer: { playAudio: playFakeAudio },
    audioRecorder: createFakeAudioRecorder(files),
    clock: systemClock,
    documentPicker: { pickFiles: async () => [] },
    files,
    imageProcessor: createNodeImageProcessor(skia, files),
    incomingFiles: { subscribe: () => () => undefined },
    mediaPicker: {
      pickMedia: async () => ({ status: 'cancelled' }),
      takePendingPick: async () => ({ status: 'cancelled' }),
    },
    photoLibrary: createNodePhotoLibrary(files),
    // Imported on use, so that tests and other scripts do not load the runtime.
    poseModel: createLazyPoseModel(async () =>
      (await import('./loadNodePoseModel')).loadNodePoseModel(),
    ),
    printer: createNodePrinter(files),
    settingsStorage: createMemoryStorage(),
    sharing: createNodeSharing(files),
    speech: { hasVoice: async () => true, speakText: async () => undefined },
    videoEncoder: createSoftwareVideoEncoder(files),
    videoFrames: createNodeVideoFrames(skia, files),
    videoPlayer: createFakeVideoPlayer(files),
  };
}
