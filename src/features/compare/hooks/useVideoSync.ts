import { useEffect } from 'react';

import type { MoveRequest } from '@/canvas';
import { clamp } from '@/domain/geometry';
import { useServices } from '@/store/hooks';

import type { ComparedVideo } from './useComparedVideo';

/** A video this close to the start of its step catches up by its rate, since a seek would stall it. */
const MAX_DRIFT_MS = 500;
const MIN_RATE = 0.1;
const MAX_RATE = 5;

/** Plays the video at the rate that ends its part of the step when `request` ends. */
export function useVideoSync({ video, stepTimesMs }: ComparedVideo, request: MoveRequest): void {
  const { clock } = useServices();
  const { timeStore, seekToTime, setRate, playUntilTime } = video;

  useEffect(() => {
    if (!stepTimesMs) return;
    const endTimeMs = stepTimesMs[request.moveIndex];
    const remainingMs = request.endClockTimeMs - clock.getDate().getTime();
    if (remainingMs <= 0) return seekToTime(endTimeMs);

    const startTimeMs = stepTimesMs[request.moveIndex - 1];
    if (Math.abs(timeStore.getState() - startTimeMs) > MAX_DRIFT_MS) seekToTime(startTimeMs);
    setRate(clamp((endTimeMs - timeStore.getState()) / remainingMs, MIN_RATE, MAX_RATE));
    playUntilTime(endTimeMs);
  }, [clock, request, stepTimesMs, timeStore, seekToTime, setRate, playUntilTime]);
}
