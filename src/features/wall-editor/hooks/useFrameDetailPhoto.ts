import { useEffect, useEffectEvent } from 'react';

import type { ViewportController } from '@/canvas';
import { getPixelBounds } from '@/domain/detailPhotos';
import { fitViewportToBounds } from '@/domain/viewport';
import type { RouteParameters } from '@/routeTypes';

/** Fits the view to the detail photo that each new `parameters` object names. */
export function useFrameDetailPhoto(
  { detailPhotos, layout, animateViewport }: ViewportController,
  parameters: RouteParameters['WallEditor'],
): void {
  const framePhoto = useEffectEvent((photoId: string | undefined) => {
    const photo = detailPhotos.find(({ id }) => id === photoId);
    if (photo) {
      animateViewport(fitViewportToBounds(getPixelBounds(photo, layout.canvasSize), layout));
    }
  });
  useEffect(() => framePhoto(parameters?.framedPhotoId), [parameters]);
}
