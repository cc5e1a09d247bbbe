import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { playDeviceAudio } from './deviceAudioPlayer';
import { deviceAudioRecorder } from './deviceAudioRecorder';
import { systemClock } from '../Clock';
import { openDeviceDatabase } from './deviceDatabase';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { loadDeviceDrawingContext } from './deviceDrawingContext';
import { deviceFileStore } from './deviceFileStore';
import { deviceImageProcessor } from './deviceImageProcessor';
import { createDeviceIncomingFiles } from './deviceIncomingFiles';
import { deviceMediaPicker } from './deviceMediaPicker';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { createDevicePoseModel } from './devicePoseModel';
import { devicePrinter } from './devicePrinter';
import { getDeviceFirstWeekday, getDeviceRegionCode } from './deviceRegion';
import { deviceSharing } from './deviceSharing';
import { deviceSpeech } from './deviceSpeech';
import { deviceVideoFrames } from './deviceVideoFrames';
import { createDeviceVideoPlayer } from './deviceVideoPlayer';
import { createDeviceVideoThumbnail } from './deviceVideoThumbnail';
import { stageDeviceSourceFile } from './stageDeviceSourceFile';
import type { AppServices } from '../AppServices';
import { createSoftwareVideoEncoder } from '../video-encoder/softwareVideoEncoder';

export function createDeviceServices(): AppServices {
  return {
    createId: randomUUID,
    getRegionCode: getDeviceRegionCode,
    getFirstWeekday: getDeviceFirstWeekday,
    loadDrawingContext: loadDeviceDrawingContext,
    openDatabase: openDeviceDatabase,
    openLink: openBrowserAsync,
    openSystemSettings: () => Linking.openSettings(),
    createVideoThumbnail: createDeviceVideoThumbnail,
    stageSourceFile: stageDeviceSourceFile,
    audioPlayer: { playAudio: playDeviceAudio },
    audioRecorder: deviceAudioRecorder,
    clock: systemClock,
    documentPicker: deviceDocumentPicker,
    files: deviceFileStore,
    imageProcessor: deviceImageProcessor,
    incomingFiles: createDeviceIncomingFiles(),
    mediaPicker: deviceMediaPicker,
    photoLibrary: devicePhotoLibrary,
    poseModel: createDevicePoseModel(),
    printer: devicePrinter,
    settingsStorage: AsyncStorage,
    sharing: deviceSharing,
    speech: deviceSpeech,
    videoEncoder: createSoftwareVideoEncoder(deviceFileStore),
    videoFrames: deviceVideoFrames,
    videoPlayer: createDeviceVideoPlayer(deviceFileStore),
  };
}
