import type { ReactElement } from 'react';

import { Chip, Slider } from '@/components/ui';
import { mergeChanges } from '@/domain/collections';
import { SKELETON_SCALE_RANGE } from '@/domain/limits';
import { EditorPanel } from '@/features/editor-shell';
import { useClimbActions, useSetting } from '@/store/hooks';
import { strings } from '@/strings';

export function SkeletonPanel({
  scale,
  onClose,
}: {
  scale: number;
  onClose: () => void;
}): ReactElement {
  const { applyEdit, flushEdits } = useClimbActions();
  const [isVisible, setIsVisible] = useSetting('isSkeletonVisible');

  function setScale(skeletonScale: number): void {
    applyEdit((climb) => mergeChanges(climb, { skeletonScale }), { coalesceKey: 'skeletonScale' });
  }

  return (
    <EditorPanel title={strings.betaEditor.tools.skeleton} onClose={onClose}>
      <Chip
        role="checkbox"
        icon={isVisible ? 'checkmark' : undefined}
        label={strings.betaEditor.showSkeleton}
        isSelected={isVisible}
        onPress={() => setIsVisible(!isVisible)}
      />
      {isVisible && (
        <Slider
          label={strings.betaEditor.skeletonSize}
          {...SKELETON_SCALE_RANGE}
          value={scale}
          onChange={setScale}
          onRelease={flushEdits}
        />
      )}
    </EditorPanel>
  );
}
