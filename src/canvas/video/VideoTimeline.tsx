import debounce from 'lodash.debounce';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/geometry';
import { strings } from '@/strings';
import { formatVideoTime } from '@/strings/formatVideoTime';
import { MIN_TOUCH_SIZE, typography, wallColors } from '@/theme';

import type { Video } from './useVideo';
import { getLastFrameTimeMs } from './videoController';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_MS = 1000;
const SETTLE_DELAY_MS = 500;

// A text input is the only text whose content the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export interface VideoTimelineProps {
  video: Video;
  /** Drawn as ticks on the track. */
  markerTimesMs?: number[];
}

/** The position once it has stopped changing, for screen readers. */
function useSettledTimeMs({ timeStore }: Video): number {
  const [timeMs, setTimeMs] = useState(timeStore.getState);
  useEffect(() => {
    const updateTime = debounce(() => setTimeMs(timeStore.getState()), SETTLE_DELAY_MS);
    const unsubscribe = timeStore.subscribe(updateTime);
    return () => {
      unsubscribe();
      updateTime.cancel();
    };
  }, [timeStore]);
  return timeMs;
}

const Marker = memo(function Marker({ fraction }: { fraction: number }): ReactElement {
  return <View style={[styles.marker, { left: `${fraction * 100}%` }]} />;
});

/** A slider for the video's position. Neither a drag nor playback renders it. */
export function VideoTimeline({ video, markerTimesMs }: VideoTimelineProps): ReactElement {
  const { status, track, timeStore, liveTimeMs, getDisplayedTimeMs, seekToTime, setIsScrubbing } =
    video;
  const maxTimeMs = Math.max(1, track ? getLastFrameTimeMs(track) : 0);
  const settledTimeMs = useSettledTimeMs(video);
  const trackWidth = useSharedValue(1);
  const dragTimeMs = useSharedValue<number | null>(null);
  const thumbTimeMs = useDerivedValue(() => dragTimeMs.get() ?? liveTimeMs.get());

  function endDrag(): void {
    setIsScrubbing(false);
    seekToTime(getDisplayedTimeMs());
    dragTimeMs.set(null);
  }

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const timeMs = clamp((x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1) * maxTimeMs;
    dragTimeMs.set(timeMs);
    scheduleOnRN(seekToTime, timeMs);
  };

  const pan = Gesture.Pan()
    .withTestId('video-timeline')
    .enabled(status === 'ready')
    .minDistance(1)
    .onBegin(moveThumb)
    .onStart(() => scheduleOnRN(setIsScrubbing, true))
    .onUpdate(moveThumb)
    .onFinalize(() => scheduleOnRN(endDrag));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(thumbTimeMs.get() / maxTimeMs, 1) * trackWidth.get() }],
  }));
  const timeProps = useAnimatedProps(() => {
    const text = formatVideoTime(thumbTimeMs.get());
    return { text, defaultValue: text };
  });

  return (
    <View style={styles.timeline}>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
        style={styles.track}
      >
        {[...new Set(markerTimesMs)].map((timeMs) => (
          <Marker key={timeMs} fraction={Math.min(timeMs / maxTimeMs, 1)} />
        ))}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
      <AnimatedTextInput
        aria-hidden
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        animatedProps={timeProps}
        style={styles.time}
      />
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          aria-label={strings.video.timeline}
          aria-valuemin={0}
          aria-valuemax={maxTimeMs}
          aria-valuenow={Math.round(settledTimeMs)}
          aria-valuetext={formatVideoTime(settledTimeMs)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            seekToTime(timeStore.getState() + direction * ACCESSIBILITY_STEP_MS);
          }}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, height: MIN_TOUCH_SIZE },
  track: {
    height: 4,
    marginTop: 16,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: 2,
    backgroundColor: `${wallColors.hintText}66`,
  },
  marker: {
    position: 'absolute',
    top: -2,
    width: 1.5,
    height: 8,
    backgroundColor: wallColors.highlight,
  },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: wallColors.foreground,
  },
  time: {
    ...typography.badge,
    position: 'absolute',
    bottom: 1,
    width: '100%',
    height: 16,
    padding: 0,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    color: wallColors.hintText,
  },
});
