import type { StateStorage } from 'zustand/middleware';

import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { DrawingContext } from './DrawingContext';
import type { FileStore } from './FileStore';
import type { ImageProcessor } from './ImageProcessor';
import type { IncomingFiles } from './IncomingFiles';
import type { MediaPicker } from './MediaPicker';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PoseModel } from './PoseModel';
import type { Printer } from './Printer';
import type { Sharing } from './Sharing';
import type { SourceFile } from './SourceFile';
import type { Speech } from './Speech';
import type { SqlExecutor } from './SqlExecutor';
import type { VideoEncoder } from './VideoEncoder';
import type { VideoFrames } from './VideoFrames';
import type { VideoPlayer } from './VideoPlayer';

/** Everything that the app needs from the phone. Each entry point hands in its own. */
export interface AppServices {
  createId: () => string;
  /** The ISO 3166 code of the phone's region, such as "US"; null if it has none. */
  getRegionCode: () => string | null;
  /** The day that starts a week on the phone, numbered as by `Date.getDay`. */
  getFirstWeekday: () => number;
  loadDrawingContext: () => Promise<DrawingContext>;
  openDatabase: () => Promise<SqlExecutor>;
  openLink: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
  /** Returns the first frame as a temporary JPEG for FileStore.moveFromUri. */
  createVideoThumbnail: (videoUri: string) => Promise<string>;
  /** Puts the file's content at a FileStore path. Call it once: a temporary source is moved. */
  stageSourceFile: (sourceFile: SourceFile, path: string) => Promise<void>;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clock: Clock;
  documentPicker: DocumentPicker;
  files: FileStore;
  imageProcessor: ImageProcessor;
  incomingFiles: IncomingFiles;
  mediaPicker: MediaPicker;
  photoLibrary: PhotoLibrary;
  /** Null where there is no runtime for the model. */
  poseModel: PoseModel | null;
  printer: Printer;
  settingsStorage: StateStorage;
  sharing: Sharing;
  speech: Speech;
  videoEncoder: VideoEncoder;
  videoFrames: VideoFrames;
  videoPlayer: VideoPlayer;
}
