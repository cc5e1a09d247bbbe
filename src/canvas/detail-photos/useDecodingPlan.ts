import { useIsFocused } from '@react-navigation/native';
import { PixelRatio } from 'react-native';

import { getBounds, getCorners } from '@/domain/geometry';
import { getVisibleArea } from '@/domain/viewport';

import { planDecoding, type PlannedPhoto } from './planDecoding';
import { useStableScale } from '../hooks/useStableScale';
import type { ViewportController } from '../hooks/useViewport';

/** Of the view's width. A photo this near is sharp before a pan reaches it. */
const PRELOAD_MARGIN_FRACTION = 0.5;

/** The decoded size of each detail photo in the settled view. A covered screen keeps the smallest. */
export function useDecodingPlan(viewport: ViewportController): PlannedPhoto[] {
  const { detailPhotos, layout, settledViewport, canvasPixelsPerScreenPoint } = viewport;
  const isFocused = useIsFocused();
  const scale = PixelRatio.get() / useStableScale(canvasPixelsPerScreenPoint);
  const visibleArea = getVisibleArea(settledViewport, layout);
  const area = getBounds(getCorners(visibleArea), PRELOAD_MARGIN_FRACTION * visibleArea.width);
  return planDecoding(detailPhotos, layout.canvasSize, area, isFocused ? scale : 0);
}
