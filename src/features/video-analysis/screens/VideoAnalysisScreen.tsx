import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardGuard, Screen } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import type { TaskContext } from '@/services/longTask';
import { stageVideoFrame } from '@/storage/stageVideoFrame';
import { useClimbActions, useRuntime } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';

import { AnalysisResult } from '../components/AnalysisResult';
import { ClimberPicker, type SeedProblem } from '../components/ClimberPicker';
import { useOpenProposal } from '../hooks/useOpenProposal';
import { type AnalysisRequest, analyzeVideo, type VideoAnalysis } from '../services/analyzeVideo';
import {
  type BetaProposal,
  createUnsavedClimb,
  proposeBeta,
  proposeEmptyBeta,
  proposeRegisteredBeta,
} from '../services/proposeBeta';

export function VideoAnalysisScreen({ route }: ScreenProps<'VideoAnalysis'>): ReactElement {
  const { video, details } = route.params;
  const runtime = useRuntime();
  const { services } = runtime;
  const { getClimb } = useClimbActions();
  const openProposal = useOpenProposal(video);
  const [result, setResult] = useState<{
    analysis: VideoAnalysis;
    proposal: BetaProposal | null;
  }>();
  const [isAligning, setIsAligning] = useState(false);
  usePreventRemove(isAligning, () => setIsAligning(false));
  useStagedFileCleanup(video.path);
  useStagedFileCleanup(result?.analysis.photo.path ?? null);

  async function runAnalysis(
    request: AnalysisRequest,
    task: TaskContext,
  ): Promise<SeedProblem | null> {
    const analysis = await analyzeVideo(runtime, request, task);
    if (!analysis) return 'noClimber';
    const { photo, projection } = analysis;
    let isPhotoInUse = false;
    try {
      const proposal = details
        ? await proposeBeta(
            services,
            analysis,
            createUnsavedClimb(services, details, photo),
            projection,
            task,
          )
        : await proposeRegisteredBeta(runtime, analysis, getClimb(), task);
      if (proposal?.moves.length === 0) return 'noMoves';
      isPhotoInUse = true;
      setResult({ analysis, proposal });
      return null;
    } finally {
      if (!isPhotoInUse) await services.files.removePath(photo.path);
    }
  }

  async function openEmptyBeta(timeMs: number): Promise<void> {
    if (!details) return openProposal(proposeEmptyBeta(services, getClimb()));
    const photo = await stageVideoFrame(services, video.path, timeMs);
    try {
      await openProposal(proposeEmptyBeta(services, createUnsavedClimb(services, details, photo)));
    } finally {
      await services.files.removePath(photo.path);
    }
  }

  return (
    <Screen
      title={strings.videoAnalysis.title}
      subtitle={(details ?? getClimb()).name}
      background="surface"
    >
      {result ? (
        <AnalysisResult
          video={video}
          analysis={result.analysis}
          initialProposal={result.proposal}
          isAligning={isAligning}
          onAligningChange={setIsAligning}
        />
      ) : (
        <ClimberPicker stagedVideo={video} onAnalyze={runAnalysis} onMapByHand={openEmptyBeta} />
      )}
      <DiscardGuard
        {...strings.videoAnalysis.discardDialog}
        hasChanges={result !== undefined && !isAligning}
      />
    </Screen>
  );
}
