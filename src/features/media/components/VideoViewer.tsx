import { type ReactElement, useEffect } from 'react';

import { useVideo, VideoScrubber, VideoSurface } from '@/canvas/video';

export function VideoViewer({ path }: { path: string }): ReactElement {
  const video = useVideo(path, { isMuted: false });
  const { playUntilTime } = video;
  useEffect(() => playUntilTime(Infinity), [playUntilTime]);

  return (
    <>
      <VideoSurface video={video} onTap={video.togglePlaying} />
      <VideoScrubber video={video} />
    </>
  );
}
