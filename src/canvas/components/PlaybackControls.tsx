import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { SpeedButton } from './SpeedButton';
import type { Playback } from '../hooks/usePlayback';

interface PlaybackControlsProps {
  playback: Playback;
  /** The screen's own control, at the start of the row. */
  leadingControl: ReactNode;
}

export function PlaybackControls({
  playback,
  leadingControl,
}: PlaybackControlsProps): ReactElement {
  const { moveIndex, moveCount, isPlaying, goToMove, togglePlaying } = playback;
  return (
    <View style={styles.controls}>
      {leadingControl}
      <IconButton
        icon="play-skip-back"
        label={strings.playback.previousMove}
        disabled={moveIndex === 0}
        onPress={() => goToMove(moveIndex - 1)}
      />
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? strings.playback.pause : strings.playback.play}
        disabled={moveCount === 1}
        onPress={togglePlaying}
      />
      <IconButton
        icon="play-skip-forward"
        label={strings.playback.nextMove}
        disabled={moveIndex === moveCount - 1}
        onPress={() => goToMove(moveIndex + 1)}
      />
      <SpeedButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
