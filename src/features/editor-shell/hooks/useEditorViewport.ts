import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { useViewport, type ViewportController } from '@/canvas';
import { useStableCallback } from '@/components/ui';
import type { Climb, Size } from '@/domain/types';
import type { ViewLayout, Viewport } from '@/domain/viewport';
import { useRuntime } from '@/store/hooks';

import { getAnnotationViewport } from '../rules/getAnnotationViewport';

/**
 * A viewport that carries over when one editor replaces another. Otherwise it starts at the
 * result of `getOpeningViewport` or framed on the annotations, whichever is closer. It is framed
 * again on a new photo, and after a rotation unless the user has zoomed.
 */
export function useEditorViewport(
  climb: Climb,
  getOpeningViewport?: (layout: ViewLayout) => Viewport | null,
): ViewportController {
  const navigation = useNavigation();
  const { editorStore } = useRuntime();
  const [inheritedViewport] = useState(editorStore.getState().viewport);
  const viewport = useViewport(climb, inheritedViewport);
  const { layout, isMeasured, settledViewport, animateViewport } = viewport;
  const framedPhotoUriRef = useRef(inheritedViewport && climb.photoUri);
  const framedZoomRef = useRef<number>(null);

  function frameWall(measuredLayout: ViewLayout): void {
    const openingViewport = getOpeningViewport?.(measuredLayout);
    const annotationViewport = getAnnotationViewport(climb, measuredLayout);
    const closerViewport =
      openingViewport && openingViewport.zoom >= annotationViewport.zoom
        ? openingViewport
        : annotationViewport;
    framedPhotoUriRef.current = climb.photoUri;
    framedZoomRef.current = closerViewport.zoom;
    animateViewport(closerViewport, 0);
  }

  // In the same update as the size, so that the annotations are first drawn at the opening zoom.
  const setViewSize = useStableCallback((viewSize: Size) => {
    viewport.setViewSize(viewSize);
    const isNewPhoto = framedPhotoUriRef.current !== climb.photoUri;
    const isNewWidth = viewSize.width !== layout.viewSize.width;
    const hasUserZoom = settledViewport.zoom !== framedZoomRef.current;
    if (isNewPhoto || (isNewWidth && !hasUserZoom)) frameWall({ ...layout, viewSize });
  });
  const handlePhotoChange = useEffectEvent(() => {
    if (isMeasured && framedPhotoUriRef.current !== climb.photoUri) frameWall(layout);
  });
  useLayoutEffect(() => handlePhotoChange(), [climb.photoUri]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        if (action.type === 'REPLACE') editorStore.setState({ viewport: settledViewport });
        else editorStore.setState({ viewport: undefined, betaId: undefined });
      }),
    [navigation, editorStore, settledViewport],
  );
  return { ...viewport, setViewSize };
}
