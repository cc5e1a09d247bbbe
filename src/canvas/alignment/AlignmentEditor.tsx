import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, useAsyncAction } from '@/components/ui';
import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import { getCanvasSize } from '@/domain/geometry';
import type { Climb, PhotoAlignment, Point } from '@/domain/types';
import { type Photo, toPhotoCanvas } from '@/storage/photos';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { AlignmentCanvases } from './AlignmentCanvases';
import {
  addPerspectivePoints,
  type AlignmentProblem,
  createInitialAlignment,
  findAlignmentProblem,
  removePerspectivePoints,
} from './referencePoints';
import { HintStrip } from '../components/HintStrip';
import { StepBanner } from '../components/StepBanner';
import { WallLayout } from '../components/WallLayout';

function getHint(problem: AlignmentProblem | null, clampedCount: number): string {
  const { problems, outsidePhoto, allOnPhoto } = strings.photoAlignment;
  if (problem) return problems[problem];
  return clampedCount > 0 ? outsidePhoto(clampedCount) : allOnPhoto;
}

interface AlignmentEditorProps {
  climb: Climb;
  /** Another photo of the climb's wall. */
  photo: Photo;
  /** `alignment` maps the climb's canvas to `photo`. A failure shows a toast. */
  onApply: (alignment: PhotoAlignment) => Promise<void>;
}

/** The content of a screen on which the user drags reference points on two photos. */
export function AlignmentEditor({ climb, photo, onApply }: AlignmentEditorProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction();
  const [alignment, setAlignment] = useState(() => createInitialAlignment(climb.holds));
  const [movedSides, setMovedSides] = useState({ fromPoints: false, toPoints: false });

  const oldSize = getCanvasSize(climb);
  const newCanvas = useMemo(() => toPhotoCanvas(photo), [photo]);
  const problem = findAlignmentProblem(alignment, oldSize, photo);
  const preview = useMemo(
    () => (problem ? undefined : reprojectClimb(climb, newCanvas, alignment)),
    [problem, climb, newCanvas, alignment],
  );
  const clampedCount = preview?.clampedCount ?? 0;
  const hasPerspective = alignment.fromPoints.length === 4;
  const { photoAlignment } = strings;

  function movePoints(side: keyof PhotoAlignment, points: Point[]): void {
    setAlignment({ ...alignment, [side]: points });
    setMovedSides({ ...movedSides, [side]: true });
  }

  function togglePerspective(): void {
    setAlignment(
      hasPerspective
        ? removePerspectivePoints(alignment)
        : addPerspectivePoints(alignment, oldSize, photo),
    );
  }

  return (
    <WallLayout
      wall={
        <>
          <AlignmentCanvases
            climb={climb}
            newCanvas={newCanvas}
            projectedClimb={preview?.climb}
            alignment={alignment}
            onMovePoints={movePoints}
          />
          <HintStrip
            hint={getHint(problem, clampedCount)}
            isWarning={problem !== null || clampedCount > 0}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <StepBanner
          steps={[
            {
              text: photoAlignment.oldPhotoStep,
              isCompleted: movedSides.fromPoints || movedSides.toPoints,
            },
            { text: photoAlignment.newPhotoStep, isCompleted: movedSides.toPoints },
          ]}
        />
        <View style={styles.actions}>
          <Chip
            role="checkbox"
            label={photoAlignment.anotherAngle}
            isSelected={hasPerspective}
            onPress={togglePerspective}
          />
          <Button
            label={photoAlignment.apply}
            disabled={problem !== null}
            isBusy={isRunning}
            onPress={() => runAction(() => onApply(alignment))}
            style={styles.applyButton}
          />
        </View>
      </View>
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  applyButton: { flexGrow: 1 },
});
