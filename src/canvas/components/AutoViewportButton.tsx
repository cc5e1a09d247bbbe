import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { AutoViewportController } from '../hooks/useAutoViewport';

/** Overlays the canvas after a pan or pinch, and returns to the automatic viewport. */
export function AutoViewportButton({
  autoViewport,
}: {
  autoViewport: AutoViewportController;
}): ReactElement | null {
  const { isFollowing, isManual, setIsManual } = autoViewport;
  if (!isManual) return null;
  return (
    <IconButton
      variant="overlay"
      icon={isFollowing ? 'locate-outline' : 'contract-outline'}
      label={isFollowing ? strings.playback.followClimber : strings.playback.frameRoute}
      onPress={() => setIsManual(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
