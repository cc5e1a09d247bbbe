import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../VideoPlayer';

export function DeviceVideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // No cleanup: useVideoPlayer releases the player on unmount, and pause() would then throw.
  useEffect(() => {
    player.play();
  }, [player]);

  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
