import { type ReactElement, useState } from 'react';

import { useAnnotationShapes } from '@/canvas';
import { placeHold, updateHold } from '@/domain/edits/holds';
import type { WallTouch } from '@/domain/snapping';
import { HOLD_TYPES, type HoldType } from '@/domain/types';
import { EditorCanvas, EditorScreen, ToolButton, useEditorViewport } from '@/features/editor-shell';
import { useClimbActions, useOpenClimb, useServices } from '@/store/hooks';
import { strings } from '@/strings';

import { GlyphCatalogue } from '../components/GlyphCatalogue';

export function WallEditorScreen(): ReactElement {
  const climb = useOpenClimb();
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const viewport = useEditorViewport(climb);
  const staticShapes = useAnnotationShapes(climb, viewport);
  const [holdType, setHoldType] = useState<HoldType>('jug');
  const [placedHoldId, setPlacedHoldId] = useState<string | null>(null);

  function handleTap(touch: WallTouch): void {
    const id = createId();
    if (applyEdit((current) => placeHold(current, id, holdType, touch))) setPlacedHoldId(id);
  }

  function selectType(type: HoldType): void {
    setHoldType(type);
    if (placedHoldId) applyEdit((current) => updateHold(current, placedHoldId, { type }));
  }

  return (
    <EditorScreen
      mode="holds"
      title={climb.name}
      subtitle={strings.climbing.holdCount(climb.holds.length)}
      canvas={
        <EditorCanvas
          photoUri={climb.photoUri}
          viewport={viewport}
          staticShapes={staticShapes}
          onTap={handleTap}
        />
      }
      hint={placedHoldId ? strings.wallEditor.hints.nextHold : strings.wallEditor.hints.firstHold}
      tools={
        <ToolButton
          icon="ellipse-outline"
          label={strings.wallEditor.tools.hold}
          isSelected
          onPress={() => setPlacedHoldId(null)}
        />
      }
    >
      <GlyphCatalogue
        label={strings.wallEditor.holdType}
        names={HOLD_TYPES}
        captions={strings.climbing.holdTypes}
        selectedName={holdType}
        onSelect={selectType}
      />
    </EditorScreen>
  );
}
