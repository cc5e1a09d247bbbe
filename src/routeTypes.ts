import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {
  Beta,
  ClimbDetails,
  DetailPhoto,
  HoldType,
  MediaItem,
  Point,
  Rect,
} from '@/domain/types';
import type { SourceFile } from '@/services/SourceFile';
import type { Photo } from '@/storage/photos';
import type { PickedFile } from '@/storage/pickedFiles';
import type { StagedVideo } from '@/storage/videos';

/** The New Climb form, after Android destroyed the activity during its pick. */
export interface ClimbDraft {
  details: ClimbDetails;
  pickedFile: PickedFile | null;
}

/** A staged frame, with the video that it is from. */
export interface VideoFrameSource {
  photo: Photo;
  video: MediaItem;
}

/** ClimbDetail and the screens above it show the open climb, so they take no climb id. */
export type RouteParameters = {
  ClimbList: undefined;
  HoldPicker: undefined;
  /** With `keptIds`, the new climb has the open climb's wall, and those holds and protection. */
  NewClimb: { keptIds?: string[]; draft?: ClimbDraft; videoFrame?: VideoFrameSource } | undefined;
  ClimbDetail: undefined;
  /** Each new `changedPoint` is brought into view. The view is fitted to the detail photo `framedPhotoId`. */
  WallEditor: { changedPoint?: Point; framedPhotoId?: string } | undefined;
  PhotoAlignment: { photo: Photo };
  PhotoCrop: { photoPath: string };
  /** The staged photo starts in the middle of `visibleArea`, which is in canvas pixels. */
  AddDetailPhoto: { photo: Photo; visibleArea?: Rect };
  EditDetailPhoto: { photo: DetailPhoto };
  HoldDetection: { photoPath: string; holdType: HoldType | null };
  /**
   * `draft` is a new beta with that id, which the climb gains with its first edit.
   * `stagedVideoPath` is an unattached clip of the beta, which is removed when the editors close.
   * `sourceBetaId` is the beta that it was copied from, to which undoing the copy returns.
   */
  BetaEditor: { betaId: string; draft?: Beta; stagedVideoPath?: string; sourceBetaId?: string };
  Playback: { betaId: string; shouldAutoplay?: boolean };
  /** With `details`, it makes a new climb. Otherwise it adds a beta to the open one. */
  VideoAnalysis: { video: StagedVideo; details?: ClimbDetails };
  RecallQuiz: { betaId: string };
  GearList: { betaId: string };
  Attempts: { betaId: string } | undefined;
  /** With `attemptId`, it corrects that attempt. The others are the defaults of a new one. */
  LogAttempt: { attemptId?: string; betaId?: string; moveIndex?: number } | undefined;
  EditClimb: undefined;
  Compare: undefined;
  MediaViewer: { mediaId: string };
  VideoPlayer: { mediaId: string };
  LinkBeta: { mediaId: string };
  LinkVideo: { betaId: string };
  MoveTiming: { betaId: string };
  Import: { sourceFiles: SourceFile[] };
  Settings: undefined;
  Export: { betaId: string; format?: 'card' | 'video' | 'pdf' };
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RouteParameters>;
