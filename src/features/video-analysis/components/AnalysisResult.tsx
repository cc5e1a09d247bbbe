import { type ReactElement, useState } from 'react';

import { AlignmentEditor } from '@/canvas/alignment/AlignmentEditor';
import { Button, Chip, EmptyState, useAsyncAction } from '@/components/ui';
import { createScaling, type Projection } from '@/domain/projection';
import type { ClimbDetails, PhotoAlignment } from '@/domain/types';
import { createTaskContext } from '@/services/longTask';
import type { Photo } from '@/storage/photos';
import { stageVideoFrame } from '@/storage/stageVideoFrame';
import type { StagedVideo } from '@/storage/videos';
import { useClimbActions, useServices } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';
import { getDefaultClimbName } from '@/strings/getDefaultClimbName';

import { ProposalPreview } from './ProposalPreview';
import { useOpenProposal } from '../hooks/useOpenProposal';
import type { VideoAnalysis } from '../services/analyzeVideo';
import {
  type BetaProposal,
  createUnsavedClimb,
  isForNewClimb,
  proposeAlignedBeta,
  proposeBeta,
  proposeEmptyBeta,
} from '../services/proposeBeta';

interface AnalysisResultProps {
  video: StagedVideo;
  analysis: VideoAnalysis;
  /** Null if the video does not match the wall of the open climb. */
  initialProposal: BetaProposal | null;
  /** Displays the reference points instead of the draft. */
  isAligning: boolean;
  onAligningChange: (isAligning: boolean) => void;
}

/** Previews the draft, and lets the user choose the wall that it goes on. */
export function AnalysisResult({
  video,
  analysis,
  initialProposal,
  isAligning,
  onAligningChange,
}: AnalysisResultProps): ReactElement {
  const services = useServices();
  const { getClimb } = useClimbActions();
  const openProposal = useOpenProposal(video);
  const { isRunning, runAction } = useAsyncAction();
  const [proposal, setProposal] = useState(initialProposal);
  const [framePhoto, setFramePhoto] = useState<Photo | null>(null);
  useStagedFileCleanup(framePhoto?.path ?? null);
  const { videoAnalysis } = strings;

  async function proposeOnPhoto(
    details: ClimbDetails,
    photo: Photo,
    projection: Projection,
  ): Promise<void> {
    const climb = createUnsavedClimb(services, details, photo);
    setProposal(await proposeBeta(services, analysis, climb, projection, createTaskContext()));
  }

  function proposeNewClimb(): Promise<void> {
    const { discipline, location } = getClimb();
    const name = getDefaultClimbName(discipline, services.clock.getDate());
    return proposeOnPhoto(
      { name, discipline, location, grade: '' },
      analysis.photo,
      analysis.projection,
    );
  }

  async function toggleSingleFrame({ climb }: BetaProposal): Promise<void> {
    if (climb.photoUri !== analysis.photo.path) {
      return proposeOnPhoto(climb, analysis.photo, analysis.projection);
    }
    const { samples, frameSize } = analysis.track;
    const photo = framePhoto ?? (await stageVideoFrame(services, video.path, samples[0].timeMs));
    setFramePhoto(photo);
    await proposeOnPhoto(climb, photo, createScaling(photo.width / frameSize.width));
  }

  async function applyAlignment(alignment: PhotoAlignment): Promise<void> {
    setProposal(
      await proposeAlignedBeta(services, analysis, getClimb(), alignment, createTaskContext()),
    );
    onAligningChange(false);
  }

  if (isAligning) {
    return (
      <AlignmentEditor
        climb={getClimb()}
        photo={analysis.photo}
        titles={[videoAnalysis.wall, videoAnalysis.source]}
        onApply={applyAlignment}
      />
    );
  }

  const mapByHandButton = (
    <Button
      variant="text"
      label={videoAnalysis.mapByHand}
      disabled={isRunning}
      onPress={() =>
        runAction(() => openProposal(proposeEmptyBeta(services, proposal?.climb ?? getClimb())))
      }
    />
  );
  if (!proposal) {
    return (
      <EmptyState
        icon="images-outline"
        title={videoAnalysis.unmatchedTitle}
        message={videoAnalysis.unmatchedMessage}
      >
        <Button label={videoAnalysis.alignByHand} onPress={() => onAligningChange(true)} />
        <Button
          variant="secondary"
          label={videoAnalysis.makeNewClimb}
          isBusy={isRunning}
          onPress={() => runAction(proposeNewClimb)}
        />
        {mapByHandButton}
      </EmptyState>
    );
  }
  return (
    <ProposalPreview
      proposal={proposal}
      video={video}
      isBusy={isRunning}
      onOpen={() => runAction(() => openProposal(proposal))}
    >
      {isForNewClimb(proposal) ? (
        <Chip
          role="checkbox"
          label={videoAnalysis.singleFrame}
          isSelected={proposal.climb.photoUri !== analysis.photo.path}
          onPress={() => runAction(() => toggleSingleFrame(proposal))}
        />
      ) : (
        <Button
          variant="text"
          label={videoAnalysis.alignByHand}
          onPress={() => onAligningChange(true)}
        />
      )}
      {mapByHandButton}
    </ProposalPreview>
  );
}
