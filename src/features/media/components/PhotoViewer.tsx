import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useViewport, WallCanvas } from '@/canvas';
import { usePhoto } from '@/canvas/hooks/usePhoto';
import type { Shape } from '@/canvas/shapes/types';
import { IconButton } from '@/components/ui';
import { FIT_VIEWPORT } from '@/domain/viewport';
import { type Photo, toPhotoCanvas } from '@/storage/photos';
import { strings } from '@/strings';
import { spacing, wallColors } from '@/theme';

import { MediaPlaceholder } from './MediaPlaceholder';

const NO_SHAPES: Shape[] = [];

function ZoomablePhoto({ photo }: { photo: Photo }): ReactElement {
  const viewport = useViewport(toPhotoCanvas(photo));
  return (
    <WallCanvas
      photoUri={photo.path}
      viewport={viewport}
      staticShapes={NO_SHAPES}
      accessibility={{ label: strings.media.kinds.photo }}
    >
      {viewport.settledViewport.zoom > 1 && (
        <IconButton
          variant="overlay"
          icon="contract-outline"
          label={strings.wall.resetView}
          onPress={() => viewport.animateViewport(FIT_VIEWPORT)}
          style={styles.resetButton}
        />
      )}
    </WallCanvas>
  );
}

export function PhotoViewer({ path }: { path: string }): ReactElement {
  // A media row has no pixel size, so the viewport waits for the decoded image.
  const image = usePhoto(path);
  if (image === null) return <MediaPlaceholder />;
  if (image === undefined) {
    return (
      <ActivityIndicator
        aria-label={strings.common.loading}
        color={wallColors.hintText}
        style={styles.loading}
      />
    );
  }
  return <ZoomablePhoto photo={{ path, width: image.width(), height: image.height() }} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, backgroundColor: wallColors.background },
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
