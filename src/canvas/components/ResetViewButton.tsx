import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui';
import { FIT_VIEWPORT } from '@/domain/viewport';
import { strings } from '@/strings';

import type { ViewportController } from '../hooks/useViewport';

interface ResetViewButtonProps {
  viewport: ViewportController;
  style?: StyleProp<ViewStyle>;
}

/** Shown only while the viewport is zoomed in. */
export function ResetViewButton({ viewport, style }: ResetViewButtonProps): ReactElement | null {
  if (viewport.settledViewport.zoom <= FIT_VIEWPORT.zoom) return null;
  return (
    <IconButton
      variant="overlay"
      icon="contract-outline"
      label={strings.wall.resetView}
      onPress={() => viewport.animateViewport(FIT_VIEWPORT)}
      style={style}
    />
  );
}
