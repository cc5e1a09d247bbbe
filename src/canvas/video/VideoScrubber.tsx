import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { strings } from '@/strings';
import { wallColors } from '@/theme';

import { VideoTimeline, type VideoTimelineProps } from './VideoTimeline';

/** One dark strip: play, the timeline between the frame buttons, and then the children. */
export function VideoScrubber({
  video,
  markerTimesMs,
  children,
}: PropsWithChildren<VideoTimelineProps>): ReactElement {
  const { status, isPlaying, togglePlaying, stepFrames } = video;
  const isDisabled = status !== 'ready';
  return (
    <View style={styles.strip}>
      <IconButton
        variant="header"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? strings.video.pause : strings.video.play}
        disabled={isDisabled}
        onPress={togglePlaying}
      />
      <IconButton
        variant="header"
        icon="play-back-outline"
        label={strings.video.previousFrame}
        disabled={isDisabled}
        onPress={() => stepFrames(-1)}
      />
      <VideoTimeline video={video} markerTimesMs={markerTimesMs} />
      <IconButton
        variant="header"
        icon="play-forward-outline"
        label={strings.video.nextFrame}
        disabled={isDisabled}
        onPress={() => stepFrames(1)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', backgroundColor: wallColors.hintStrip },
});
