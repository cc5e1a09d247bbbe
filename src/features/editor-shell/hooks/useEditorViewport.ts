import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useViewport, type ViewportController } from '@/canvas';
import type { ClimbCanvas } from '@/domain/types';
import { useRuntime } from '@/store/hooks';

/** A viewport that carries over from one editor to the other. */
export function useEditorViewport(canvas: ClimbCanvas): ViewportController {
  const { editorStore } = useRuntime();
  const viewport = useViewport(canvas, editorStore.getState().viewport);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) editorStore.setState({ viewport: viewport.settledViewport });
  }, [editorStore, isFocused, viewport.settledViewport]);
  return viewport;
}
