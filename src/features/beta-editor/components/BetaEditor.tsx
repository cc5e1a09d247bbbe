import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePoseSequence } from '@/canvas';
import {
  type StudyRate,
  useVideo,
  type VideoLayout,
  WallWithVideo,
  type WallWithVideoProps,
} from '@/canvas/video';
import { PromptDialog } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import { getSections } from '@/domain/sections';
import type { Beta, Climb } from '@/domain/types';
import { EditorScreen } from '@/features/editor-shell';
import { useBetaVideoPath } from '@/store/useBetaVideoPath';
import { strings } from '@/strings';

import { BetaCanvas } from './BetaCanvas';
import { type BetaTool, BetaTools } from './BetaTools';
import { DraftReviewRow } from './DraftReviewRow';
import { FromVideoButton } from './FromVideoButton';
import { LimbPicker } from './LimbPicker';
import { MoveHint } from './MoveHint';
import { MoveMenu } from './MoveMenu';
import { MoveNotePanel } from './MoveNotePanel';
import { MoveStrip } from './MoveStrip';
import { MoveVideoScrubber } from './MoveVideoScrubber';
import { SkeletonPanel } from './SkeletonPanel';
import { TechniqueChips } from './TechniqueChips';
import { EditedBetaContext, useEditedBeta } from '../hooks/useEditedBeta';
import { useVideoMoveEditor } from '../hooks/useVideoMoveEditor';

interface BetaEditorProps {
  climb: Climb;
  beta: Beta;
  /** The beta before its first edit, if it is new. */
  draft?: Beta;
}

function BetaWallWithVideo(props: Omit<WallWithVideoProps, 'moves'>): ReactElement {
  return <WallWithVideo {...props} moves={useEditedBeta().beta.moves} />;
}

export function BetaEditor({ climb, beta, draft }: BetaEditorProps): ReactElement {
  const videoPath = useBetaVideoPath(climb, beta);
  const [rate, setRate] = useState<StudyRate>(1);
  const [chosenLayout, setLayout] = useState<VideoLayout>('wallWithVideo');
  const layout = videoPath === null ? 'wall' : chosenLayout;
  const video = useVideo(videoPath, { rate });
  const hasScrubber = videoPath !== null && video.status !== 'failed';
  const { selection, actions } = useVideoMoveEditor(beta, draft, video);
  const { moveIndex } = selection;
  const sequence = usePoseSequence(climb, beta.moves);
  const step = sequence.steps[moveIndex];
  const { move } = step;
  const sections = getSections(beta.moves);
  const hasNote = move.note !== '';
  const isDraft = beta === draft;
  const canClip = climb.protection.length > 0;
  const [selectedTool, setSelectedTool] = useState<BetaTool | null>(null);
  const activeTool = selectedTool === 'clip' && !canClip ? null : selectedTool;
  const closeTool = (): void => setSelectedTool(null);
  const isPanelOpen = activeTool === 'note' || activeTool === 'skeleton';
  const { betaEditor } = strings;

  const wall = <BetaCanvas activeTool={activeTool} videoLayout={layout} onCloseTool={closeTool} />;
  const hint = <MoveHint activeTool={activeTool} isOverlay={hasScrubber} />;
  return (
    <EditedBetaContext value={{ climb, beta, selection, sequence, sections, step, actions }}>
      <EditorScreen
        mode="moves"
        title={beta.name}
        subtitle={climb.name}
        canvas={
          <BetaWallWithVideo wall={wall} video={video} layout={layout} onLayoutChange={setLayout}>
            {hasScrubber && layout === 'wallWithVideo' && hint}
          </BetaWallWithVideo>
        }
        hint={
          hasScrubber ? (
            <MoveVideoScrubber video={video} rate={rate} onRateChange={setRate} />
          ) : (
            hint
          )
        }
        tools={
          <BetaTools
            betaId={beta.id}
            hasNote={hasNote}
            canClip={canClip}
            canPlay={!isDraft}
            activeTool={activeTool}
            onSelectTool={setSelectedTool}
          />
        }
      >
        {activeTool === 'note' && (
          <MoveNotePanel move={move} moveIndex={moveIndex} actions={actions} onClose={closeTool} />
        )}
        {activeTool === 'skeleton' && (
          <SkeletonPanel
            scale={climb.skeletonScale}
            move={move}
            actions={actions}
            onClose={closeTool}
          />
        )}
        {!isPanelOpen && (
          <View style={styles.controls}>
            <LimbPicker />
            <MoveStrip />
            {isDraft && videoPath === null ? (
              <FromVideoButton climbId={climb.id} />
            ) : (
              <DraftReviewRow>
                <TechniqueChips />
              </DraftReviewRow>
            )}
          </View>
        )}
        {activeTool === 'menu' && (
          <MoveMenu
            beta={beta}
            moveIndex={moveIndex}
            actions={actions}
            onNameSection={() => setSelectedTool('section')}
            onClose={closeTool}
          />
        )}
        {activeTool === 'section' && (
          <PromptDialog
            title={betaEditor.sectionTitle(moveIndex + 1)}
            label={betaEditor.sectionName}
            placeholder={betaEditor.sectionNamePlaceholder}
            initialValue={move.sectionName ?? ''}
            maxLength={TEXT_LIMITS.sectionName}
            onSubmit={(sectionName) => actions.updateMove({ sectionName })}
            onClose={closeTool}
          />
        )}
      </EditorScreen>
    </EditedBetaContext>
  );
}

const styles = StyleSheet.create({ controls: { flexShrink: 1, gap: 3, paddingVertical: 3 } });
