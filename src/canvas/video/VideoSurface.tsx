import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import type { Point, Rect, Size } from '@/domain/types';
import {
  FIT_VIEWPORT,
  fitViewportToBounds,
  getFitScale,
  type ViewLayout,
  type Viewport,
} from '@/domain/viewport';
import { strings } from '@/strings';
import { spacing, wallColors } from '@/theme';

import type { Video } from './useVideo';
import { AutoViewportButton } from '../components/AutoViewportButton';
import { ResetViewButton } from '../components/ResetViewButton';
import { useAutoViewport } from '../hooks/useAutoViewport';
import { useWallGesture } from '../hooks/useWallGesture';

const UNKNOWN_FRAME_SIZE: Size = { width: 1, height: 1 };
const FOLLOW_DURATION_MS = 600;

interface VideoSurfaceProps extends PropsWithChildren {
  video: Video;
  /** In fractions of the frame. The view follows it until the user pans or zooms. */
  focusRect?: Rect | null;
  /** Hides the surface's buttons. */
  isInset?: boolean;
  /** `point` is in fractions of the frame. Not called for a tap beside the frame. */
  onTap?: (point: Point) => void;
  /** Covers exactly the frame and zooms with it, so position its content in percentages. */
  frameOverlay?: ReactNode;
}

function getFocusViewport({ x, y, width, height }: Rect, layout: ViewLayout): Viewport {
  const { width: frameWidth, height: frameHeight } = layout.canvasSize;
  const pixelBounds = {
    x: x * frameWidth,
    y: y * frameHeight,
    width: width * frameWidth,
    height: height * frameHeight,
  };
  return fitViewportToBounds(pixelBounds, layout);
}

/**
 * The zoomable video. It fills its parent, and its children are laid over it. Keep it mounted for
 * as long as `video` has a path.
 */
export function VideoSurface({
  video: { status, track, player },
  focusRect,
  isInset = false,
  onTap,
  frameOverlay,
  children,
}: VideoSurfaceProps): ReactElement {
  const { width, height } = track?.size ?? UNKNOWN_FRAME_SIZE;
  const autoViewport = useAutoViewport(
    { canvasType: 'blank', photoUri: null, photoWidth: width, photoHeight: height },
    (layout) =>
      focusRect
        ? { ...getFocusViewport(focusRect, layout), isFollowing: true }
        : { ...FIT_VIEWPORT, isFollowing: false },
    FOLLOW_DURATION_MS,
  );
  const { viewport, isFollowing, setIsManual } = autoViewport;
  const { layout, liveTransform } = viewport;
  const gesture = useWallGesture({
    viewport,
    onTap: ({ point }) => onTap?.(point),
    onViewportGesture: () => setIsManual(true),
  });

  // The frame is laid out at the size that fits the view, since a view of 4K points is too large.
  const fitScale = getFitScale(layout.canvasSize, layout.viewSize);
  const frameSize = { width: width * fitScale, height: height * fitScale };
  const frameTransform = useAnimatedStyle(() => {
    const { x, y, scale } = liveTransform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / fitScale }] };
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const viewSize = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    if (viewSize.width > 0 && viewSize.height > 0) viewport.setViewSize(viewSize);
  }

  return (
    <View testID="video" onLayout={handleLayout} style={styles.container}>
      <Animated.View aria-hidden style={[styles.frame, frameSize, frameTransform]}>
        {player && <player.View />}
        {frameOverlay}
      </Animated.View>
      {/* Android's video view consumes touches, so the gestures are on a sibling above it. */}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={strings.video.surface}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={wallColors.hintText}
          style={styles.status}
        />
      )}
      {status === 'failed' && (
        <View style={styles.status}>
          <Icon name="alert-circle-outline" size={isInset ? 22 : 48} color="onHeaderMuted" />
          <Text variant={isInset ? 'caption' : 'heading'} color="onHeader" style={styles.message}>
            {strings.video.unplayable}
          </Text>
          {!isInset && (
            <Text variant="secondary" color="onHeaderMuted" style={styles.message}>
              {strings.media.unavailableMessage}
            </Text>
          )}
        </View>
      )}
      {!isInset && isFollowing && <AutoViewportButton autoViewport={autoViewport} />}
      {!isInset && !isFollowing && <ResetViewButton viewport={viewport} style={styles.reset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: wallColors.background },
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  status: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: wallColors.background,
  },
  message: { textAlign: 'center' },
  reset: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
