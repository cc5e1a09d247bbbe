import type { AppServices } from '@/services/AppServices';
import { CACHE_PREFIX } from '@/services/FileStore';
import type { PickResult } from '@/services/MediaPicker';

import { type PickedFile, stagePickedFile } from './pickedFiles';
import { type PickPurpose, type PickRequest, requestSchema } from './pickRequest';

const REQUEST_KEY = 'pickRequest';
const PICKER_OUTPUT_DIRECTORY = `${CACHE_PREFIX}ImagePicker`;

export interface InterruptedPick {
  purpose: PickPurpose;
  /** Null if the pick was cancelled. */
  pickedFile: PickedFile | null;
}

/** Stores the request during the pick, since Android may destroy the activity meanwhile. */
export async function startResumablePick(
  { mediaPicker, settingsStorage }: AppServices,
  request: PickRequest,
): Promise<PickResult> {
  await settingsStorage.setItem(REQUEST_KEY, JSON.stringify(request));
  try {
    return await mediaPicker.pickMedia(request.kind, request.source);
  } finally {
    await settingsStorage.removeItem(REQUEST_KEY);
  }
}

async function findPendingUri({ mediaPicker, files }: AppServices): Promise<string | null> {
  const result = await mediaPicker.takePendingPick();
  if (result.status === 'picked') return result.uri;
  // There is no result if the app was started from its icon, but the camera has written its file.
  for (const path of await files.listDirectory(PICKER_OUTPUT_DIRECTORY)) {
    if (await files.getSize(path)) return files.getUri(path);
  }
  return null;
}

async function stageInterruptedPick(services: AppServices): Promise<InterruptedPick | null> {
  const json = await services.settingsStorage.getItem(REQUEST_KEY);
  if (json === null) return null;
  await services.settingsStorage.removeItem(REQUEST_KEY);
  const request = requestSchema.parse(JSON.parse(json));
  const uri = await findPendingUri(services);
  const pickedFile = uri === null ? null : await stagePickedFile(services, uri, request);
  return { purpose: request.purpose, pickedFile };
}

/** Returns, once, the pick that an earlier run did not finish. Empties the picker's directory. */
export async function takeInterruptedPick(services: AppServices): Promise<InterruptedPick | null> {
  const pick = await stageInterruptedPick(services);
  await services.files.removePath(PICKER_OUTPUT_DIRECTORY);
  return pick;
}
