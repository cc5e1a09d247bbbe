import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StepBanner, WallLayout } from '@/canvas';
import { useVideo, VideoScrubber, VideoSurface } from '@/canvas/video';
import {
  Button,
  EmptyState,
  TaskProgress,
  Text,
  useAsyncAction,
  useLongTask,
} from '@/components/ui';
import type { Point } from '@/domain/types';
import type { TaskContext } from '@/services/longTask';
import type { StagedVideo } from '@/storage/videos';
import { useServices } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { LandmarkOverlay } from './LandmarkOverlay';
import type { AnalysisRequest } from '../services/analyzeVideo';
import type { Landmarks } from '../tracking/landmarks';

/** In the video's time. Each seek competes with the analysis for the decoder. */
const DISPLAY_INTERVAL_MS = 800;

export type SeedProblem = 'noClimber' | 'noMoves';

interface ClimberPickerProps {
  stagedVideo: StagedVideo;
  onAnalyze: (request: AnalysisRequest, task: TaskContext) => Promise<SeedProblem | null>;
  onMapByHand: (timeMs: number) => Promise<void>;
}

/** The video, on which a tap starts the analysis. It then displays each tracked frame. */
export function ClimberPicker({
  stagedVideo: { path: videoPath, byteCount, isWithinSizeLimit },
  onAnalyze,
  onMapByHand,
}: ClimberPickerProps): ReactElement {
  const navigation = useNavigation();
  const { poseModel } = useServices();
  const video = useVideo(videoPath);
  const task = useLongTask();
  const { isRunning: isSaving, runAction } = useAsyncAction();
  const [landmarks, setLandmarks] = useState<Landmarks | null>(null);
  const [problem, setProblem] = useState<SeedProblem | null>(null);
  const hasScrubbed = useStore(video.timeStore, (timeMs) => timeMs > 0);
  const { videoAnalysis } = strings;

  function showPose(timeMs: number, frameLandmarks: Landmarks): void {
    const elapsedMs = timeMs - video.timeStore.getState();
    if (elapsedMs > 0 && elapsedMs < DISPLAY_INTERVAL_MS) return;
    video.seekToTime(timeMs);
    setLandmarks(frameLandmarks);
  }

  async function analyzeFromTap(tap: Point, context: TaskContext): Promise<void> {
    video.pausePlaying();
    const timeMs = video.getDisplayedTimeMs();
    setProblem(null);
    try {
      setProblem(await onAnalyze({ videoPath, seed: { timeMs, tap }, onPose: showPose }, context));
    } finally {
      video.seekToTime(timeMs);
      setLandmarks(null);
    }
  }

  function handleTap(tap: Point): void {
    if (poseModel && !isSaving) void task.runTask((context) => analyzeFromTap(tap, context));
  }

  if (video.status === 'failed' && !task.isRunning) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={strings.video.unplayable}
        message={videoAnalysis.unplayableMessage}
      >
        {/* The previous screen is New Climb or an empty beta, and neither needs a video. */}
        <Button label={videoAnalysis.mapByHand} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <WallLayout
      wall={
        <>
          <VideoSurface
            video={video}
            onTap={handleTap}
            frameOverlay={landmarks && <LandmarkOverlay landmarks={landmarks} />}
          />
          {!task.isRunning && <VideoScrubber video={video} />}
        </>
      }
    >
      <View style={styles.controls}>
        {task.isRunning ? (
          <TaskProgress label={videoAnalysis.tracking} task={task} />
        ) : (
          <>
            {poseModel && !problem ? (
              <StepBanner
                steps={[
                  { text: videoAnalysis.scrubStep, isCompleted: hasScrubbed },
                  { text: videoAnalysis.tapStep, isCompleted: false },
                ]}
              />
            ) : (
              <Text role="alert" variant="label" color="warningText">
                {problem ? videoAnalysis.seedProblems[problem] : videoAnalysis.noRuntime}
              </Text>
            )}
            {!isWithinSizeLimit && (
              <Text variant="caption" color="warningText">
                {videoAnalysis.notAttached(byteCount)}
              </Text>
            )}
            <Button
              variant={poseModel ? 'text' : 'primary'}
              label={videoAnalysis.mapByHand}
              isBusy={isSaving}
              onPress={() => runAction(() => onMapByHand(video.getDisplayedTimeMs()))}
            />
          </>
        )}
      </View>
    </WallLayout>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm, padding: spacing.md } });
