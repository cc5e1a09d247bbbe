import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResetViewButton, WallCanvas, type WallCanvasProps } from '@/canvas';
import { IconButton } from '@/components/ui';
import type { WallTouch } from '@/domain/snapping';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing } from '@/theme';

/** A WallCanvas with the buttons that hide the annotations and reset the view. An inset has none. */
export function EditorCanvas({
  viewport,
  onTap,
  drag,
  isInset,
  children,
  ...canvasProps
}: WallCanvasProps & { isInset?: boolean }): ReactElement {
  const { openClimbStore } = useRuntime();
  const [areShapesHidden, setAreShapesHidden] = useState(false);

  // The result of an edit, an undo or a tap must be visible, so each shows the annotations again.
  useEffect(() => {
    if (!areShapesHidden) return undefined;
    return openClimbStore.subscribe(() => setAreShapesHidden(false));
  }, [openClimbStore, areShapesHidden]);

  function handleTap(touch: WallTouch): void {
    setAreShapesHidden(false);
    onTap?.(touch);
  }

  return (
    <WallCanvas
      {...canvasProps}
      viewport={viewport}
      areShapesHidden={areShapesHidden}
      onTap={handleTap}
      drag={areShapesHidden ? undefined : drag}
    >
      {!isInset && (
        <View style={styles.buttons}>
          <IconButton
            variant="overlay"
            icon={areShapesHidden ? 'eye-off' : 'eye-outline'}
            label={areShapesHidden ? strings.wall.showAnnotations : strings.wall.hideAnnotations}
            onPress={() => setAreShapesHidden(!areShapesHidden)}
          />
          <ResetViewButton viewport={viewport} />
        </View>
      )}
      {children}
    </WallCanvas>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.sm },
});
