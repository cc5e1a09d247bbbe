import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/store/hooks';
import { wallColors } from '@/theme';

import { MediaPlaceholder } from './MediaPlaceholder';
import { useFileExists } from '../hooks/useFileExists';

export function VideoViewer({ path }: { path: string }): ReactElement {
  const { files, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const fileExists = useFileExists(path);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || fileExists === false) return <MediaPlaceholder />;
  return (
    <View style={styles.viewer}>
      {fileExists && isFocused && (
        <VideoPlayer uri={files.getUri(path)} onError={() => setHasFailed(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: wallColors.background } });
