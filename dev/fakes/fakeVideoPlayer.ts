import type { FileStore } from '@/services/FileStore';
import type { VideoTrack } from '@/services/readVideoTrack';
import type { VideoPlayer, VideoPlayerEvents } from '@/services/VideoPlayer';

const DURATION_MS = 60_000;
const FRAME_DURATION_MS = 40;
const TRACK: VideoTrack = {
  size: { width: 720, height: 1280 },
  frameTimesMs: Array.from(
    { length: DURATION_MS / FRAME_DURATION_MS },
    (_, index) => index * FRAME_DURATION_MS,
  ),
};

interface FakePlayerState {
  path: string;
  events: VideoPlayerEvents;
  timeMs: number;
  /** 0 while paused. */
  rate: number;
  isMuted: boolean;
}

export interface FakeVideoPlayer extends VideoPlayer {
  /** The players that are not released, oldest first. */
  players: FakePlayerState[];
  /** Moves each playing player on by `durationMs` times its rate, and sends one event. */
  advanceTime(durationMs: number): void;
}

/** Treats every existing file as a minute of video at 25 frames a second, and displays nothing. */
export function createFakeVideoPlayer(files: Pick<FileStore, 'getSize'>): FakeVideoPlayer {
  const players: FakePlayerState[] = [];

  return {
    players,

    async readTrack(path) {
      if ((await files.getSize(path)) === null) throw new Error(`path ${path} does not exist`);
      return TRACK;
    },

    createPlayer(path, { frameTimesMs }, events) {
      const player = { path, events, timeMs: 0, rate: 0, isMuted: true };
      players.push(player);
      queueMicrotask(() => {
        if (players.includes(player)) events.onReady();
      });
      return {
        View: () => null,
        playAtRate: (rate) => (player.rate = rate),
        pausePlaying: () => (player.rate = 0),
        seekToFrame: (frameIndex) => (player.timeMs = frameTimesMs[frameIndex]),
        setIsMuted: (isMuted) => (player.isMuted = isMuted),
        setIsScrubbing: () => undefined,
        releasePlayer: () => players.splice(players.indexOf(player), 1),
      };
    },

    advanceTime(durationMs) {
      for (const player of players.filter(({ rate }) => rate > 0)) {
        player.timeMs = Math.min(player.timeMs + durationMs * player.rate, DURATION_MS);
        if (player.timeMs < DURATION_MS) player.events.onTime(player.timeMs);
        else player.events.onEnd();
      }
    },
  };
}
