import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/store/hooks';

import { createVideoController, type VideoController, type VideoState } from './videoController';
import { usePauseOnLeave } from '../hooks/usePauseOnLeave';

/** Its functions and stores keep their identity from render to render. */
export interface Video extends VideoController, VideoState {
  /** The position, for the UI thread. */
  liveTimeMs: SharedValue<number>;
}

interface VideoOptions {
  rate?: number;
  isMuted?: boolean;
}

/**
 * Controls the video at a FileStore path, which one VideoSurface displays. A player exists only
 * while `path` is not null and the screen has the focus, so a covered screen holds no decoder.
 */
export function useVideo(
  path: string | null,
  { rate = 1, isMuted = true }: VideoOptions = {},
): Video {
  const { videoPlayer } = useServices();
  const [controller] = useState(() => createVideoController(videoPlayer));
  const state = useStore(controller.stateStore);
  const isFocused = useIsFocused();
  const liveTimeMs = useSharedValue(0);

  useEffect(() => {
    liveTimeMs.set(controller.timeStore.getState());
    return controller.timeStore.subscribe((timeMs) => liveTimeMs.set(timeMs));
  }, [controller, liveTimeMs]);
  useEffect(() => controller.setRate(rate), [controller, rate]);
  useEffect(() => controller.setIsMuted(isMuted), [controller, isMuted]);
  useEffect(
    () => (path !== null && isFocused ? controller.openPlayer(path) : undefined),
    [controller, path, isFocused],
  );
  usePauseOnLeave(controller.pausePlaying);

  return { ...controller, ...state, liveTimeMs };
}
