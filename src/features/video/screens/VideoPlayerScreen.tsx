import { type ReactElement, useEffect, useState } from 'react';

import {
  type StudyRate,
  useVideo,
  VideoRateButton,
  VideoScrubber,
  VideoSurface,
} from '@/canvas/video';
import { IconButton, Screen } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import { strings } from '@/strings';

import { VideoActionsButton } from '../components/VideoActionsButton';
import { useVideoItem } from '../hooks/useVideoItem';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactElement {
  const { climb, item, title } = useVideoItem(route.params.mediaId);
  const [rate, setRate] = useState<StudyRate>(1);
  const [isMuted, setIsMuted] = useState(false);
  const video = useVideo(item.uri, { rate, isMuted });
  const { playUntilTime } = video;
  useEffect(() => playUntilTime(Infinity), [playUntilTime]);

  return (
    <Screen
      title={title}
      subtitle={climb.name}
      headerRight={
        <>
          <IconButton
            variant="header"
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? strings.video.unmute : strings.video.mute}
            onPress={() => setIsMuted(!isMuted)}
          />
          <VideoActionsButton item={item} title={title} video={video} />
        </>
      }
    >
      <VideoSurface video={video} onTap={video.togglePlaying} />
      <VideoScrubber video={video}>
        <VideoRateButton rate={rate} onChange={setRate} />
      </VideoScrubber>
    </Screen>
  );
}
