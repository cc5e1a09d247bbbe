import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { TouchTarget, WallTouch } from '@/domain/snapping';
import type { Point, Rect } from '@/domain/types';

export interface ActiveDrag {
  handleIndex: number;
  handle: TouchTarget;
  /** Where the finger went down, in canvas pixels. */
  startPixelPoint: Point;
  /** The handle's drop position before snapping, in canvas pixels. */
  pixelPoint: Point;
  /** From the finger to `pixelPoint`. */
  pixelOffset: Point;
  /** The one of `snapTargets` that is under `pixelPoint`. */
  snapTarget?: TouchTarget;
  /** True from the drop until React has rendered its result. */
  isDropped: boolean;
}

/** Plain data, which the UI thread reads. */
export interface DragTargets {
  /** What can be dragged. */
  handles: TouchTarget[];
  /** Given if `handles` are the BOX_HANDLES of a box. Such a drag shows no magnifier. */
  pixelBox?: Rect;
  /** True centres the handle under the finger; false keeps the offset at which it was touched. */
  isCenteredOnFinger?: boolean;
  /** Entering one of these gives a light haptic. */
  snapTargets?: TouchTarget[];
}

interface DragOptions extends DragTargets {
  onDrop: (handleIndex: number, touch: WallTouch, startPixelPoint: Point) => void;
}

export interface DragController extends Pick<DragOptions, 'onDrop'> {
  targets: DragTargets;
  activeDrag: SharedValue<ActiveDrag | null>;
}

/** One-finger dragging on a WallCanvas. It causes no React render before the drop. */
export function useDrag({ onDrop, ...targets }: DragOptions): DragController {
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const [dropCount, setDropCount] = useState(0);

  // Clearing the drag at the drop itself would show the old position until the render.
  useEffect(() => {
    if (activeDrag.get()?.isDropped) activeDrag.set(null);
  }, [activeDrag, dropCount]);

  function handleDrop(handleIndex: number, touch: WallTouch, startPixelPoint: Point): void {
    onDrop(handleIndex, touch, startPixelPoint);
    setDropCount((count) => count + 1);
  }

  return { targets, onDrop: handleDrop, activeDrag };
}
