import { type ReactElement, useState } from 'react';

import { Slider, TextField } from '@/components/ui';
import { countLimbPositionsOnHold, deleteHold, updateHold } from '@/domain/edits/holds';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Climb, Hold } from '@/domain/types';
import { EditorPanel } from '@/features/editor-shell';
import { HoldMediaSection } from '@/features/media';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import { DeleteButton } from './DeleteButton';
import { HoldCatalogue } from './HoldCatalogue';
import { type HoldSheetTab, HoldSheetTabs } from './HoldSheetTabs';
import { SizeSlider } from './SizeSlider';

interface HoldSheetProps {
  hold: Hold;
  onClose: () => void;
}

function listDeletionWarnings(climb: Climb, holdId: string): string[] {
  const positionCount = countLimbPositionsOnHold(climb, holdId);
  const warnings = positionCount > 0 ? [strings.wallEditor.holdUsage(positionCount)] : [];
  if (climb.media.some(({ ownerId }) => ownerId === holdId)) {
    warnings.push(strings.wallEditor.holdMediaWarning);
  }
  return warnings;
}

export function HoldSheet({ hold, onClose }: HoldSheetProps): ReactElement {
  const { applyEdit, flushEdits, getClimb } = useClimbActions();
  const [activeTab, setActiveTab] = useState<HoldSheetTab>('type');
  const { wallEditor } = strings;

  function adjustHold(changes: Partial<Hold>): void {
    applyEdit((current) => updateHold(current, hold.id, changes), {
      coalesceKey: `${hold.id}.${Object.keys(changes)}`,
    });
  }

  return (
    <EditorPanel
      title={hold.type ? strings.climbing.holdTypes[hold.type] : strings.climbing.untypedHold}
      heading={<HoldSheetTabs activeTab={activeTab} onSelect={setActiveTab} />}
      actions={
        <DeleteButton
          label={wallEditor.deleteHold}
          confirmationTitle={wallEditor.deleteHoldTitle}
          listWarnings={() => listDeletionWarnings(getClimb(), hold.id)}
          onDelete={() => applyEdit((current) => deleteHold(current, hold.id))}
        />
      }
      onClose={onClose}
    >
      {activeTab === 'type' && (
        <HoldCatalogue
          hold={hold}
          isInSheet
          selectedType={hold.type}
          onSelectType={(type) => applyEdit((current) => updateHold(current, hold.id, { type }))}
        />
      )}
      {activeTab === 'size' && (
        <>
          <SizeSlider
            min={0.0005}
            max={0.25}
            value={hold.size}
            onChange={(size) => adjustHold({ size })}
          />
          <Slider
            label={wallEditor.rotation}
            min={0}
            max={360}
            step={5}
            value={hold.rotation}
            onChange={(rotation) => adjustHold({ rotation })}
            onRelease={flushEdits}
          />
        </>
      )}
      {activeTab === 'label' && (
        <TextField
          label={wallEditor.holdLabel}
          placeholder={wallEditor.holdLabelPlaceholder}
          autoCapitalize="none"
          maxLength={TEXT_LIMITS.labelText}
          value={hold.label}
          onChangeText={(label) => adjustHold({ label })}
          onBlur={flushEdits}
        />
      )}
      {activeTab === 'media' && <HoldMediaSection holdId={hold.id} />}
    </EditorPanel>
  );
}
