import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { Playback } from '../hooks/usePlayback';

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { moveIndex, moveCount, isPlaying, goToMove, togglePlaying } = playback;
  return (
    <View style={styles.controls}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.md,
  },
});
