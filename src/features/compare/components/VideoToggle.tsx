import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

import type { ComparedVideo } from '../hooks/useComparedVideo';
import type { Side } from '../rules/alignMoveSequences';

interface VideoToggleProps {
  side: Side;
  comparedVideo: ComparedVideo;
}

/** Overlays a pane. It switches between video and figure, or says that the video cannot play. */
export function VideoToggle({ side, comparedVideo }: VideoToggleProps): ReactElement | null {
  const { video, isLinked, isVisible, toggleVisible } = comparedVideo;
  if (!isLinked) return null;
  if (video.status === 'failed') {
    return (
      <Text variant="caption" color="onHeader" style={[styles.corner, styles.notice]}>
        {strings.video.unplayable}
      </Text>
    );
  }
  return (
    <IconButton
      variant="overlay"
      icon={isVisible ? 'videocam' : 'videocam-outline'}
      label={isVisible ? strings.compare.showFigure(side) : strings.compare.showVideo(side)}
      onPress={toggleVisible}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  notice: {
    left: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sm,
    textAlign: 'center',
    backgroundColor: wallColors.overlay,
  },
});
