import { createVideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';

import type { FileStore } from '../FileStore';
import { readVideoTrack, type VideoTrack } from '../readVideoTrack';
import type { VideoPlayer, VideoPlayerEvents, VideoPlayerHandle } from '../VideoPlayer';

const TIME_EVENT_INTERVAL_SECONDS = 1 / 30;

// Nothing reports the end of a seek, and time events from before it can still arrive. So after a
// seek, up to MAX_STALE_EVENT_COUNT events that are not just past its target are dropped.
const MAX_STALE_EVENT_COUNT = 10;
const MAX_SEEK_UNDERSHOOT_SECONDS = 0.04;
const MAX_SEEK_OVERSHOOT_SECONDS = 0.2;

/** More than the rounding error of a frame's time, and less than a frame at 240 frames a second. */
const SEEK_OFFSET_MS = 2;

function createPlayer(
  uri: string,
  { frameTimesMs }: VideoTrack,
  events: VideoPlayerEvents,
): VideoPlayerHandle {
  const player = createVideoPlayer(uri);
  player.muted = true;
  // The default on iOS stops the user's music.
  player.audioMixingMode = 'mixWithOthers';

  let isReady = false;
  let isPlaying = false;
  let seekTargetSeconds = 0;
  let remainingStaleEventCount = 0;

  function handleTimeUpdate(timeSeconds: number): void {
    const overshootSeconds = timeSeconds - seekTargetSeconds;
    const isAtTarget =
      overshootSeconds > -MAX_SEEK_UNDERSHOOT_SECONDS &&
      overshootSeconds < MAX_SEEK_OVERSHOOT_SECONDS;
    if (!isAtTarget && remainingStaleEventCount > 0) {
      remainingStaleEventCount -= 1;
      return;
    }
    remainingStaleEventCount = 0;
    events.onTime(timeSeconds * 1000);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') events.onError();
      // The status returns to readyToPlay after each seek.
      if (status === 'readyToPlay' && !isReady) {
        isReady = true;
        events.onReady();
      }
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (isPlaying) handleTimeUpdate(currentTime);
    }),
    player.addListener('playToEnd', () => {
      if (isPlaying) events.onEnd();
    }),
  ];

  function pausePlaying(): void {
    isPlaying = false;
    // Android would keep sending time events while paused.
    player.timeUpdateEventInterval = 0;
    player.pause();
  }

  return {
    View: () => (
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default surface can be neither transformed nor clipped.
        surfaceType="textureView"
        style={styles.video}
      />
    ),

    playAtRate(rate) {
      if (!isPlaying) player.timeUpdateEventInterval = TIME_EVENT_INTERVAL_SECONDS;
      isPlaying = true;
      // On iOS, setting the rate starts playback, so it is set nowhere else.
      player.playbackRate = rate;
      player.play();
    },

    pausePlaying,

    seekToFrame(frameIndex) {
      // ExoPlayer displays the first frame from the target on; AVPlayer the frame that contains it.
      const offsetMs = Platform.OS === 'android' ? -SEEK_OFFSET_MS : SEEK_OFFSET_MS;
      seekTargetSeconds = Math.max(0, frameTimesMs[frameIndex] + offsetMs) / 1000;
      remainingStaleEventCount = MAX_STALE_EVENT_COUNT;
      player.currentTime = seekTargetSeconds;
    },

    setIsMuted(isMuted) {
      player.muted = isMuted;
    },

    setIsScrubbing(isScrubbing) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    },

    releasePlayer() {
      for (const subscription of subscriptions) subscription.remove();
      pausePlaying();
      player.release();
    },
  };
}

export function createDeviceVideoPlayer(files: FileStore): VideoPlayer {
  return {
    // expo-video's own track has an unrotated size, and can lack the frame rate.
    readTrack: (path) => readVideoTrack(files, path),
    createPlayer: (path, track, events) => createPlayer(files.getUri(path), track, events),
  };
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
