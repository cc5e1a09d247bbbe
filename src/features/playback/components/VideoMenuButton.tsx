import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoLayout } from '@/canvas/video';
import { Chip, IconButton, Sheet } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { PlaybackVideo } from '../hooks/usePlaybackVideo';

const LAYOUT_OPTIONS = ['wall', 'wallWithVideo', 'video'] as const;

/** Overlays the stage. Its sheet chooses the figure, the video or both, and the video's sound. */
export function VideoMenuButton({
  playbackVideo: { layout, isMuted, setLayout, setIsMuted },
}: {
  playbackVideo: PlaybackVideo;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = layout === 'videoWithWall' ? 'wallWithVideo' : layout;
  const { video } = strings;

  function chooseLayout(option: VideoLayout): void {
    if (option !== selectedOption) setLayout(option);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        variant="overlay"
        icon={layout === 'wall' ? 'videocam-outline' : 'videocam'}
        label={video.layoutTitle}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={video.layoutTitle} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={video.layoutTitle} style={styles.chips}>
            {LAYOUT_OPTIONS.map((option) => (
              <Chip
                key={option}
                label={video.layouts[option]}
                isSelected={option === selectedOption}
                onPress={() => chooseLayout(option)}
              />
            ))}
          </View>
          <View style={styles.chips}>
            <Chip
              role="checkbox"
              icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
              label={video.sound}
              isSelected={!isMuted}
              onPress={() => setIsMuted(!isMuted)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
