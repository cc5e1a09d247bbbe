import { attempts } from './attempts';
import { betaEditor } from './betaEditor';
import { betaFile } from './betaFile';
import { climbDetail } from './climbDetail';
import { climbing } from './climbing';
import { climbForm, climbList } from './climbs';
import { common } from './common';
import { compare } from './compare';
import { detailPhotos } from './detailPhotos';
import { errors } from './errors';
import { exportScreen } from './exportScreen';
import { gearList } from './gearList';
import { holdDetection } from './holdDetection';
import { media } from './media';
import { merge } from './merge';
import { photoAlignment } from './photoAlignment';
import { playback } from './playback';
import { recallQuiz } from './recallQuiz';
import { settings } from './settings';
import { video } from './video';
import { videoAnalysis } from './videoAnalysis';
import { wall } from './wall';
import { wallEditor } from './wallEditor';

export const strings = {
  attempts,
  betaEditor,
  climbDetail,
  climbForm,
  climbing,
  climbList,
  common,
  detailPhotos,
  errors,
  photoAlignment,
  holdDetection,
  playback,
  betaFile,
  compare,
  exportScreen,
  gearList,
  media,
  merge,
  recallQuiz,
  settings,
  video,
  videoAnalysis,
  wall,
  wallEditor,
};
