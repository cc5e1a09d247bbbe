import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  type StudyRate,
  useVideo,
  type VideoLayout,
  WallWithVideo,
  type WallWithVideoProps,
} from '@/canvas/video';
import { PromptDialog } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Beta } from '@/domain/types';
import { EditorScreen } from '@/features/editor-shell';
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
import { MoveEditorContext, useEditedBeta } from '../hooks/useEditedBeta';
import { useVideoMoveEditor } from '../hooks/useVideoMoveEditor';
import { getSelectedStep } from '../rules/editedBeta';

interface BetaEditorProps {
  /** The editor follows its later versions by itself. */
  initialBeta: Beta;
  /** The beta before its first edit, if it is new. */
  draft?: Beta;
  videoPath: string | null;
}

/** Selects the moves itself, so that an edit does not render EditorScreen. */
function BetaWallWithVideo(props: Omit<WallWithVideoProps, 'moves'>): ReactElement {
  const moves = useEditedBeta(({ beta }) => beta.moves);
  return <WallWithVideo {...props} moves={moves} />;
}

export function BetaEditor({ initialBeta, draft, videoPath }: BetaEditorProps): ReactElement {
  const [rate, setRate] = useState<StudyRate>(1);
  const [chosenLayout, setLayout] = useState<VideoLayout>('wallWithVideo');
  const layout = videoPath === null ? 'wall' : chosenLayout;
  const video = useVideo(videoPath, { rate });
  const hasScrubber = videoPath !== null && video.status !== 'failed';
  const editor = useVideoMoveEditor(initialBeta, draft, video);
  const { actions } = editor;
  const editedBeta = useStore(editor.editingStore);
  const { climb, beta } = editedBeta;
  const { move, moveIndex } = getSelectedStep(editedBeta);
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
    <MoveEditorContext value={editor}>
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
    </MoveEditorContext>
  );
}

const styles = StyleSheet.create({ controls: { flexShrink: 1, gap: 3, paddingVertical: 3 } });
