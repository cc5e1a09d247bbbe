import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Touchable } from '@/components/ui';
import { clampToCanvas } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';
import { radii, wallColors } from '@/theme';

import { getMaxTranslation, INSET_MARGIN } from './insetCorners';

interface InsetPaneProps extends PropsWithChildren {
  /** Null makes the pane fill its parent. */
  insetSize: Size | null;
  /** Shrinks the inset towards its corner. */
  insetScale?: SharedValue<number>;
  parentSize: Size;
  /** From (0, 0) in the top left corner to (1, 1) in the bottom right. */
  position: SharedValue<Point>;
  label: string;
  onPress: () => void;
}

/** Fills its parent, or is a button that can be dragged to any corner. The children stay mounted. */
export function InsetPane({
  insetSize,
  insetScale,
  parentSize,
  position,
  label,
  onPress,
  children,
}: InsetPaneProps): ReactElement {
  const wasDragged = useSharedValue(false);
  const placement = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const scale = insetScale?.get() ?? 1;
    const range = insetSize ? getMaxTranslation(insetSize, scale, parentSize) : { x: 0, y: 0 };
    return {
      transform: [{ translateX: x * range.x }, { translateY: y * range.y }, { scale }],
    };
  });

  const drag = Gesture.Pan()
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onChange(({ changeX, changeY }) => {
      if (!insetSize) return;
      const { x, y } = position.get();
      const range = getMaxTranslation(insetSize, insetScale?.get() ?? 1, parentSize);
      position.set(clampToCanvas({ x: x + changeX / range.x, y: y + changeY / range.y }));
    })
    .onEnd(() => {
      const { x, y } = position.get();
      position.set(withTiming({ x: Math.round(x), y: Math.round(y) }));
    });

  return (
    <Animated.View
      style={[insetSize ? [styles.inset, insetSize] : StyleSheet.absoluteFill, placement]}
    >
      <View collapsable={false} style={[styles.content, insetSize && styles.inert]}>
        {children}
      </View>
      {insetSize && (
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Touchable
              aria-label={label}
              onPress={() => wasDragged.get() || onPress()}
              style={styles.button}
            />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    left: INSET_MARGIN,
    top: INSET_MARGIN,
    zIndex: 1,
    transformOrigin: 'top left',
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
  button: { flex: 1, borderRadius: radii.md, borderWidth: 1.5, borderColor: wallColors.foreground },
});
