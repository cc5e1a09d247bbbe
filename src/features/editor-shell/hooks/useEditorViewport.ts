import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useViewport, type ViewportController } from '@/canvas';
import type { Climb } from '@/domain/types';
import type { ViewLayout, Viewport } from '@/domain/viewport';
import { useRuntime } from '@/store/hooks';

import { getAnnotationViewport } from '../rules/getAnnotationViewport';

/**
 * A viewport that carries over when one editor replaces another. Otherwise it starts at the
 * result of `getOpeningViewport`, or framed on the annotations.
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
  useLayoutEffect(() => {
    if (isMeasured && !inheritedViewport) applyOpeningViewport();
  }, [isMeasured, inheritedViewport]);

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
