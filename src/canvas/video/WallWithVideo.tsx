import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getMoveIndexAtTime, getVideoFocusRect } from '@/domain/moveTimes';
import type { Move, Point, Size } from '@/domain/types';
import { getFitScale } from '@/domain/viewport';
import { strings } from '@/strings';

import { findInsetPlacement } from './insetCorners';
import { InsetPane } from './InsetPane';
import { useMoveTimes } from './useMoveTimes';
import { UncoverPointsContext } from './useUncoveredFigure';
import type { Video } from './useVideo';
import { VideoSurface } from './VideoSurface';

/** An inset takes at most this fraction of the parent's width and of its height. */
const INSET_FRACTION = 0.38;
/** The shape of an inset that follows the climber, or that has no frame to show. */
const DEFAULT_INSET_SHAPE: Size = { width: 3, height: 4 };

/** The first named fills the parent, and the second is an inset. */
export type VideoLayout = 'wall' | 'wallWithVideo' | 'videoWithWall' | 'video';

export interface WallWithVideoProps extends PropsWithChildren {
  wall: ReactNode;
  /** Its path must be null in the layout `wall`, which has no surface. */
  video: Video;
  /** The video follows the climber where these have a `videoRect`. */
  moves: Move[];
  layout: VideoLayout;
  onLayoutChange: (layout: VideoLayout) => void;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

function WallAndVideoPanes({
  wall,
  video,
  moves,
  layout,
  onLayoutChange,
  children,
}: WallWithVideoProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const insetPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const videoScale = useSharedValue(1);
  const isWallInset = layout === 'videoWithWall';
  const isVideoInset = layout === 'wallWithVideo';
  const maxInsetSize = scaleSize(size, INSET_FRACTION);
  const isFollowing = moves.some(({ videoRect }) => videoRect !== null);
  const moveTimesMs = useMoveTimes(video, moves);
  const followedIndex = useStore(video.timeStore, (timeMs) =>
    isFollowing && timeMs <= moveTimesMs[moves.length - 1]
      ? getMoveIndexAtTime(moveTimesMs, timeMs)
      : null,
  );
  const focusRect = followedIndex === null ? null : getVideoFocusRect(moves, followedIndex);
  const videoShape = video.track && !isFollowing ? video.track.size : DEFAULT_INSET_SHAPE;
  const videoInsetSize = scaleSize(videoShape, getFitScale(videoShape, maxInsetSize));

  function uncoverPoints(screenPoints: Point[]): void {
    const { x, y } = insetPosition.get();
    const corner = { x: Math.round(x), y: Math.round(y) };
    const placement = findInsetPlacement(corner, screenPoints, videoInsetSize, size);
    insetPosition.set(withTiming({ ...placement.corner }));
    videoScale.set(withTiming(placement.scale));
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout: bounds } }) =>
        setSize({ width: bounds.width, height: bounds.height })
      }
      style={styles.fill}
    >
      <View style={styles.panes}>
        {layout !== 'video' && (
          <InsetPane
            insetSize={isWallInset ? maxInsetSize : null}
            parentSize={size}
            position={insetPosition}
            label={strings.video.enlargeWall}
            onPress={() => onLayoutChange('wallWithVideo')}
          >
            {/* Scaled instead of resized, so that the markers shrink with the wall. */}
            <View collapsable={false} style={isWallInset ? [size, styles.scaledWall] : styles.fill}>
              <UncoverPointsContext value={isVideoInset ? uncoverPoints : null}>
                {wall}
              </UncoverPointsContext>
            </View>
          </InsetPane>
        )}
        <InsetPane
          insetSize={isVideoInset ? videoInsetSize : null}
          insetScale={isVideoInset ? videoScale : undefined}
          parentSize={size}
          position={insetPosition}
          label={strings.video.enlargeVideo}
          onPress={() => onLayoutChange('videoWithWall')}
        >
          <VideoSurface video={video} focusRect={focusRect} isInset={isVideoInset} />
        </InsetPane>
      </View>
      {children}
    </View>
  );
}

/** Fills its parent. A tap on the inset swaps the two. The children are laid over both. */
export function WallWithVideo(props: WallWithVideoProps): ReactElement {
  const { layout, wall, children } = props;
  if (layout !== 'wall') return <WallAndVideoPanes {...props} />;
  return (
    <View style={styles.fill}>
      {wall}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A stacking context, so that the inset stays below the children.
  panes: { flex: 1, zIndex: 0, overflow: 'hidden' },
  scaledWall: { transform: [{ scale: INSET_FRACTION }], transformOrigin: 'top left' },
});
