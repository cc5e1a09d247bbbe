import { Circle, Fill, Group, Path } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactElement } from 'react';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';
import { toScreenPoint, type ViewTransform } from '@/domain/viewport';
import { wallColors } from '@/theme';

import type { ActiveDrag } from '../hooks/useDrag';

const RADIUS = 48;
const FINGER_DISTANCE = 96;
const MAGNIFICATION = 2;
const HIDDEN_CENTER = { x: -10 * RADIUS, y: -10 * RADIUS };
const CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};
const CROSSHAIR = 'M-12 0H-4M4 0H12M0 -12V-4M0 4V12';

/** Above the finger; near the top edge it moves to the side with more space. */
function getMagnifierCenter(finger: Point, viewSize: Size): Point {
  'worklet';
  const y = Math.max(finger.y - FINGER_DISTANCE, RADIUS);
  const sideDistance = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - (finger.y - y) ** 2));
  const x = finger.x + (finger.x < viewSize.width / 2 ? sideDistance : -sideDistance);
  return { x: clamp(x, RADIUS, viewSize.width - RADIUS), y };
}

interface MagnifierProps extends PropsWithChildren {
  activeDrag: SharedValue<ActiveDrag | null>;
  liveTransform: DerivedValue<ViewTransform>;
  viewSize: Size;
}

/** Shows what the dragging finger hides. The children are Skia nodes in canvas pixels. */
export function Magnifier({
  activeDrag,
  liveTransform,
  viewSize,
  children,
}: MagnifierProps): ReactElement {
  const positionTransform = useDerivedValue(() => {
    const drag = activeDrag.get();
    const center =
      drag && !drag.isDropped
        ? getMagnifierCenter(toScreenPoint(drag.pixelPoint, liveTransform.get()), viewSize)
        : HIDDEN_CENTER;
    return [{ translateX: center.x }, { translateY: center.y }];
  });

  const contentTransform = useDerivedValue(() => {
    const { x, y } = activeDrag.get()?.pixelPoint ?? HIDDEN_CENTER;
    return [
      { scale: liveTransform.get().scale * MAGNIFICATION },
      { translateX: -x },
      { translateY: -y },
    ];
  });

  return (
    <Group transform={positionTransform}>
      <Circle cx={0} cy={0} r={RADIUS + 3.5} color={wallColors.outline} />
      <Circle cx={0} cy={0} r={RADIUS + 2.5} color={wallColors.foreground} />
      <Group clip={CLIP}>
        <Fill color={wallColors.background} />
        <Group transform={contentTransform}>{children}</Group>
      </Group>
      <Path
        path={CROSSHAIR}
        style="stroke"
        strokeCap="round"
        strokeWidth={4}
        color={wallColors.outline}
      />
      <Path
        path={CROSSHAIR}
        style="stroke"
        strokeCap="round"
        strokeWidth={2}
        color={wallColors.highlight}
      />
    </Group>
  );
}
