import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnotationShapes, useLimbDrag, usePoseSequence, useRevealPoint } from '@/canvas';
import { PromptDialog } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import type { MoveStep } from '@/domain/moveSteps';
import { getTargetPoint } from '@/domain/pose';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb } from '@/domain/types';
import { EditorCanvas, EditorScreen, useEditorViewport } from '@/features/editor-shell';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';

import { type BetaTool, BetaTools } from './BetaTools';
import { LimbPicker } from './LimbPicker';
import { MoveMenu } from './MoveMenu';
import { MoveNotePanel } from './MoveNotePanel';
import { MoveStrip } from './MoveStrip';
import { SkeletonPanel } from './SkeletonPanel';
import { TechniqueChips } from './TechniqueChips';
import { useMoveEditor } from '../hooks/useMoveEditor';

function getLimbHint({ pose, changedLimbs }: MoveStep, limb: Limb): string {
  const { placeLimb, editOrAdd } = strings.betaEditor.hints;
  const isMoveEmpty = changedLimbs.length === 0;
  const getText = isMoveEmpty || !pose[limb] ? placeLimb : editOrAdd;
  return getText(strings.climbing.limbs[limb]);
}

export function BetaEditor({ climb, beta }: { climb: Climb; beta: Beta }): ReactElement {
  const { selection, actions } = useMoveEditor(beta);
  const { moveIndex, limb: selectedLimb } = selection;
  const move = beta.moves[moveIndex];
  const [activeTool, setActiveTool] = useState<BetaTool | null>(null);
  const closeTool = (): void => setActiveTool(null);
  const canClip = climb.protection.length > 0;
  const isClipping = canClip && activeTool === 'clip';
  const isPanelOpen = activeTool === 'note' || activeTool === 'skeleton';
  const { betaEditor } = strings;

  const viewport = useEditorViewport(climb);
  const sequence = usePoseSequence(climb, beta.moves);
  const { steps } = sequence;
  const staticShapes = useAnnotationShapes(climb, viewport);
  const limbDrag = useLimbDrag({
    wall: climb,
    sequence,
    moveIndex,
    viewport,
    selectedLimb,
    onDropLimb: actions.dropLimb,
  });
  useRevealPoint(viewport, getTargetPoint(climb.holds, steps[moveIndex].pose[selectedLimb]));
  const description = describeMove(steps[moveIndex]);
  const stepper = {
    index: moveIndex,
    count: beta.moves.length,
    description,
    onStep: actions.selectMove,
  };

  function clipProtection(touch: WallTouch): void {
    const protection = findItemAt(climb, climb.protection, touch);
    if (!protection) return;
    actions.updateMove({ protectionId: protection.id });
    closeTool();
  }

  function getTapAction(): { hint: string; onTap: (touch: WallTouch) => void } {
    // A tap beside a text field is the usual way to dismiss the keyboard, and must move no limb.
    if (isPanelOpen) return { hint: betaEditor.hints.closePanel, onTap: closeTool };
    if (isClipping) return { hint: betaEditor.hints.clip(moveIndex + 1), onTap: clipProtection };
    return { hint: getLimbHint(steps[moveIndex], selectedLimb), onTap: actions.placeLimb };
  }
  const { hint, onTap } = getTapAction();

  return (
    <EditorScreen
      mode="moves"
      title={beta.name}
      subtitle={climb.name}
      canvas={
        <EditorCanvas
          photoUri={climb.photoUri}
          viewport={viewport}
          staticShapes={staticShapes}
          {...limbDrag}
          onTap={onTap}
          accessibility={{ stepper }}
        />
      }
      hint={hint}
      tools={
        <BetaTools
          betaId={beta.id}
          move={move}
          canClip={canClip}
          activeTool={activeTool}
          onSelectTool={setActiveTool}
        />
      }
    >
      {activeTool === 'note' && (
        <MoveNotePanel move={move} moveIndex={moveIndex} actions={actions} onClose={closeTool} />
      )}
      {activeTool === 'skeleton' && (
        <SkeletonPanel scale={climb.skeletonScale} onClose={closeTool} />
      )}
      {!isPanelOpen && (
        <View style={styles.controls}>
          <LimbPicker
            holds={climb.holds}
            move={move}
            pose={steps[moveIndex].pose}
            selectedLimb={selectedLimb}
            actions={actions}
          />
          <MoveStrip
            climb={climb}
            beta={beta}
            steps={steps}
            selectedIndex={moveIndex}
            actions={actions}
          />
          <TechniqueChips selectedTechnique={move.technique} actions={actions} />
        </View>
      )}
      {activeTool === 'menu' && (
        <MoveMenu
          beta={beta}
          moveIndex={moveIndex}
          actions={actions}
          onNameSection={() => setActiveTool('section')}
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
  );
}

const styles = StyleSheet.create({ controls: { flexShrink: 1, gap: 5, paddingVertical: 5 } });
