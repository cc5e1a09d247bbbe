import { type PickedFile, saveCapture } from '@/storage/pickedFiles';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';

import type { AppRuntime } from './appRuntime';

/** Says why the file is not stored. A capture goes to the photo library, and a copy is removed. */
async function rejectPickedFile(
  { services, toastStore }: AppRuntime,
  { path, source }: PickedFile,
  error: unknown,
): Promise<void> {
  const { showToast, reportError } = toastStore.getState();
  if (source === 'library') {
    await services.files.removePath(path);
    return reportError(error);
  }
  const isSaved = await saveCapture(services, path);
  const outcome = isSaved ? strings.media.captureSaved : strings.media.captureKept;
  showToast(`${getErrorMessage(error)}\n${outcome}`, 'error');
}

/** Passes the file to `onPick`, which then owns it. If that fails, the file is rejected. */
export async function handlePickedFile(
  runtime: AppRuntime,
  pickedFile: PickedFile,
  onPick: (pickedFile: PickedFile) => Promise<void>,
): Promise<void> {
  await onPick(pickedFile).catch((error: unknown) => rejectPickedFile(runtime, pickedFile, error));
}
