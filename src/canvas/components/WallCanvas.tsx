import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

import { getAccessibilityProps, type WallAccessibility } from './wallAccessibility';
import { type WallLayers, WallScene } from './WallScene';
import { usePhoto } from '../hooks/usePhoto';
import { useWallGesture, type WallGestureOptions } from '../hooks/useWallGesture';

export interface WallCanvasProps extends WallGestureOptions, WallLayers, PropsWithChildren {
  /** A FileStore path; null for a blank canvas. */
  photoUri: string | null;
  /** Replaces the standard tap, drag, pan and zoom. */
  gesture?: ComposedGesture;
  accessibility?: WallAccessibility;
}

/** The zoomable wall. It fills its parent, and its children are laid over it. */
export function WallCanvas({
  photoUri,
  staticShapes,
  movingShapes,
  areShapesHidden,
  imageLayer,
  gesture,
  accessibility,
  children,
  ...gestureOptions
}: WallCanvasProps): ReactElement {
  const { viewport, drag } = gestureOptions;
  const photo = usePhoto(photoUri);
  const standardGesture = useWallGesture(gestureOptions);

  // On a phone, Canvas does not support onLayout itself.
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) viewport.setViewSize({ width, height });
  }

  return (
    <View style={styles.container}>
      <View
        testID="wall"
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
        {...getAccessibilityProps(accessibility)}
      >
        {viewport.isMeasured && (
          <WallScene
            viewport={viewport}
            getPhoto={() => photo}
            staticShapes={staticShapes}
            movingShapes={movingShapes}
            areShapesHidden={areShapesHidden}
            imageLayer={imageLayer}
            magnifiedDrag={drag?.targets.pixelBox ? undefined : drag?.activeDrag}
          />
        )}
        {/* Over the scene, not around it: each render of a detector configures its handlers again. */}
        <GestureDetector gesture={gesture ?? standardGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      {photo === undefined && (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={wallColors.hintText}
          style={styles.spinner}
        />
      )}
      {photoUri !== null && photo === null && (
        <Text variant="caption" color="onHeader" style={styles.notice}>
          {strings.wall.photoMissing}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: wallColors.background },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  notice: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
    pointerEvents: 'none',
  },
});
