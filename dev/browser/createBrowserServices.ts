import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/Clock';
import { openDeviceDatabase } from '@/services/device/deviceDatabase';
import { deviceDocumentPicker } from '@/services/device/deviceDocumentPicker';
import { loadDeviceDrawingContext } from '@/services/device/deviceDrawingContext';
import { deviceMediaPicker } from '@/services/device/deviceMediaPicker';
import { getDeviceFirstWeekday, getDeviceRegionCode } from '@/services/device/deviceRegion';
import { createDeviceVideoPlayer } from '@/services/device/deviceVideoPlayer';
import { createLazyPoseModel } from '@/services/PoseModel';
import { createSoftwareVideoEncoder } from '@/services/video-encoder/softwareVideoEncoder';

import { playBrowserAudio } from './browserAudioPlayer';
import { browserAudioRecorder } from './browserAudioRecorder';
import { createBrowserFileStore } from './browserFileStore';
import { browserImageProcessor } from './browserImageProcessor';
import { browserIncomingFiles } from './browserIncomingFiles';
import { createBrowserPhotoLibrary } from './browserPhotoLibrary';
import { browserPrinter } from './browserPrinter';
import { createBrowserSharing } from './browserSharing';
import { createBrowserSpeech } from './browserSpeech';
import { createBrowserVideoFrames, createBrowserVideoThumbnail } from './browserVideoFrames';
import { loadBrowserPoseModel } from './loadBrowserPoseModel';

/** The phone's own services where their library also runs in a browser, and browser implementations elsewhere. */
export async function createBrowserServices(): Promise<AppServices> {
  const files = await createBrowserFileStore();
  return {
    createId: () => crypto.randomUUID(),
    getRegionCode: getDeviceRegionCode,
    getFirstWeekday: getDeviceFirstWeekday,
    loadDrawingContext: loadDeviceDrawingContext,
    openDatabase: openDeviceDatabase,
    openLink: async (url) => window.open(url, '_blank', 'noopener,noreferrer'),
    openSystemSettings: async () => alert('Change this site’s permissions from the address bar.'),
    createVideoThumbnail: createBrowserVideoThumbnail,
    stageSourceFile: ({ uri }, path) => files.moveFromUri(uri, path),
    audioPlayer: { playAudio: playBrowserAudio },
    audioRecorder: browserAudioRecorder,
    clock: systemClock,
    documentPicker: deviceDocumentPicker,
    files,
    imageProcessor: browserImageProcessor,
    incomingFiles: browserIncomingFiles,
    mediaPicker: deviceMediaPicker,
    photoLibrary: createBrowserPhotoLibrary(files),
    poseModel: createLazyPoseModel(loadBrowserPoseModel),
    printer: browserPrinter,
    settingsStorage: localStorage,
    sharing: createBrowserSharing(files),
    speech: createBrowserSpeech(),
    videoEncoder: createSoftwareVideoEncoder(files),
    videoFrames: createBrowserVideoFrames(files),
    videoPlayer: createDeviceVideoPlayer(files),
  };
}
