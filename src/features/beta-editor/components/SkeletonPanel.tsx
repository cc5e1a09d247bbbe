import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Slider } from '@/components/ui';
import { mergeChanges } from '@/domain/collections';
import { SKELETON_SCALE_RANGE } from '@/domain/limits';
import type { Move } from '@/domain/types';
import { EditorPanel } from '@/features/editor-shell';
import { useClimbActions, useSetting } from '@/store/hooks';
import { strings } from '@/strings';

import type { MoveActions } from '../hooks/useMoveEditor';

interface SkeletonPanelProps {
  scale: number;
  move: Move;
  actions: MoveActions;
  onClose: () => void;
}

export function SkeletonPanel({ scale, move, actions, onClose }: SkeletonPanelProps): ReactElement {
  const { applyEdit, flushEdits } = useClimbActions();
  const [isVisible, setIsVisible] = useSetting('isSkeletonVisible');

  function setScale(skeletonScale: number): void {
    applyEdit((climb) => mergeChanges(climb, { skeletonScale }), { coalesceKey: 'skeletonScale' });
  }

  return (
    <EditorPanel title={strings.betaEditor.tools.skeleton} onClose={onClose}>
      <View style={styles.row}>
        <Chip
          role="checkbox"
          icon={isVisible ? 'checkmark' : undefined}
          label={strings.betaEditor.showSkeleton}
          isSelected={isVisible}
          onPress={() => setIsVisible(!isVisible)}
        />
        <Button
          variant="text"
          label={strings.betaEditor.resetJoints}
          disabled={!move.joints}
          onPress={() => actions.updateMove({ joints: null })}
        />
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
