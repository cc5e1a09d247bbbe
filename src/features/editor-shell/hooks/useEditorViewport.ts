import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { useViewport, type ViewportController } from '@/canvas';
import type { Climb } from '@/domain/types';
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

  const applyOpeningViewport = useEffectEvent(() =>
    animateViewport(getOpeningViewport?.(layout) ?? getAnnotationViewport(climb, layout), 0),
  );
  const fittedPhotoUriRef = useRef(inheritedViewport && climb.photoUri);
  useLayoutEffect(() => {
    if (!isMeasured || fittedPhotoUriRef.current === climb.photoUri) return;
    fittedPhotoUriRef.current = climb.photoUri;
    applyOpeningViewport();
  }, [isMeasured, climb.photoUri]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        if (action.type === 'REPLACE') editorStore.setState({ viewport: settledViewport });
        else editorStore.setState({ viewport: undefined, betaId: undefined });
      }),
    [navigation, editorStore, settledViewport],
  );
  return viewport;
}
