import { betaEditor } from './betaEditor';
import { climbDetail } from './climbDetail';
import { climbing } from './climbing';
import { climbForm, climbList } from './climbs';
import { common } from './common';
import { errors } from './errors';
import { playback } from './playback';
import { wall } from './wall';
import { wallEditor } from './wallEditor';

export const strings = {
  betaEditor,
  climbDetail,
  climbForm,
  climbing,
  climbList,
  common,
  errors,
  playback,
  wall,
  wallEditor,
};
