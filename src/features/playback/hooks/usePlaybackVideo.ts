import { useState } from 'react';

import { useVideo, type Video, type VideoLayout } from '@/canvas/video';
import { useSetting } from '@/store/hooks';

export interface PlaybackVideo {
  video: Video;
  layout: VideoLayout;
  isMuted: boolean;
  setLayout: (layout: VideoLayout) => void;
  setIsMuted: (isMuted: boolean) => void;
}

/** `path` is null for a beta with no video. */
export function usePlaybackVideo(path: string | null): PlaybackVideo {
  const [rate] = useSetting('playbackSpeed');
  const [chosenLayout, setLayout] = useState<VideoLayout>('wallWithVideo');
  const [isMuted, setIsMuted] = useState(true);
  const isVisible = path !== null && chosenLayout !== 'wall';
  const video = useVideo(isVisible ? path : null, { rate, isMuted });
  const visibleLayout = video.status === 'failed' ? 'wallWithVideo' : chosenLayout;
  return { video, layout: isVisible ? visibleLayout : 'wall', isMuted, setLayout, setIsMuted };
}
