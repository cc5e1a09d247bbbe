import { type ReactElement, useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { PlaybackCanvas, useAutoViewport, usePoseSequence, WallLayout } from '@/canvas';
import { getAutoViewport } from '@/canvas/autoViewport';
import { getRouteBounds } from '@/canvas/stepBounds';
import {
  type StudyRate,
  useVideo,
  type VideoLayout,
  VideoRateButton,
  VideoScrubber,
  WallWithVideo,
} from '@/canvas/video';
import { Screen } from '@/components/ui';
import { findLinkedVideo } from '@/domain/edits/video';
import type { Move } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useBeta } from '@/store/useBeta';
import { strings } from '@/strings';

import { TimingControls } from '../components/TimingControls';
import { useMoveTiming } from '../hooks/useMoveTiming';

// The times are changing, so the video must not follow the climber by them.
const NO_MOVES: Move[] = [];

/** The video plays slowly, and the user taps as each move of a mapped beta lands. */
export function MoveTimingScreen({ navigation, route }: ScreenProps<'MoveTiming'>): ReactElement {
  const { betaId } = route.params;
  const { climb, beta } = useBeta(betaId);
  const [rate, setRate] = useState<StudyRate>(0.5);
  const [layout, setLayout] = useState<VideoLayout>('videoWithWall');
  const video = useVideo(findLinkedVideo(climb, beta)?.uri ?? null, { rate });
  const timing = useMoveTiming(beta, video);

  const sequence = usePoseSequence(climb, beta.moves);
  const moveIndex = Math.min(timing.moveIndex, beta.moves.length - 1);
  const moveProgress = useDerivedValue(() => moveIndex);
  const routeBounds = useMemo(() => getRouteBounds([sequence]), [sequence]);
  const autoViewport = useAutoViewport(climb, (viewLayout) =>
    getAutoViewport(routeBounds, [{ sequence, moveIndex }], viewLayout),
  );

  const wall = (
    <PlaybackCanvas
      climb={climb}
      sequence={sequence}
      moveIndex={moveIndex}
      moveProgress={moveProgress}
      autoViewport={autoViewport}
      accessibility={{}}
    />
  );
  return (
    <Screen title={strings.video.timing.title} subtitle={beta.name} background="surface">
      <WallLayout
        wall={
          <>
            <WallWithVideo
              wall={wall}
              video={video}
              moves={NO_MOVES}
              layout={layout}
              onLayoutChange={setLayout}
            />
            <VideoScrubber
              video={video}
              markerTimesMs={beta.moves
                .slice(0, timing.moveIndex)
                .flatMap((move) => move.videoTimeMs ?? [])}
            >
              <VideoRateButton rate={rate} onChange={setRate} />
            </VideoScrubber>
          </>
        }
      >
        <TimingControls
          steps={sequence.steps}
          timing={timing}
          isDisabled={video.status !== 'ready'}
          onWatch={() => navigation.popTo('Playback', { betaId, shouldAutoplay: true })}
        />
      </WallLayout>
    </Screen>
  );
}
