import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing, wallColors } from '@/theme';

import { ResetViewButton } from '../components/ResetViewButton';
import { WallCanvas, type WallCanvasProps } from '../components/WallCanvas';

export function TitledCanvas({
  title,
  ...canvasProps
}: WallCanvasProps & { title: string }): ReactElement {
  return (
    <WallCanvas {...canvasProps} accessibility={{ label: title }}>
      <Text variant="caption" color="onHeader" style={styles.title}>
        {title}
      </Text>
      <ResetViewButton viewport={canvasProps.viewport} style={styles.resetButton} />
    </WallCanvas>
  );
}

const styles = StyleSheet.create({
  title: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
    pointerEvents: 'none',
  },
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
