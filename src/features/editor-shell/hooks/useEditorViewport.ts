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
 * result of `getOpeningViewport`, or framed on the annotations, as it is again on a new photo.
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
  const fittedPhotoUriRef = useRef(inheritedViewport && climb.photoUri);

  function fitToNewPhoto(measuredLayout: ViewLayout): void {
    if (fittedPhotoUriRef.current === climb.photoUri) return;
    fittedPhotoUriRef.current = climb.photoUri;
    const openingViewport = getOpeningViewport?.(measuredLayout);
    animateViewport(openingViewport ?? getAnnotationViewport(climb, measuredLayout), 0);
  }

  // In the same update as the size, so that the annotations are first drawn at the opening zoom.
  const setViewSize = useStableCallback((viewSize: Size) => {
    viewport.setViewSize(viewSize);
    fitToNewPhoto({ ...layout, viewSize });
  });
  const handlePhotoChange = useEffectEvent(() => {
    if (isMeasured) fitToNewPhoto(layout);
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
