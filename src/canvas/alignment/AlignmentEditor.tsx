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

const NO_MOVED_SIDES = { fromPoints: false, toPoints: false };

function getHint(problem: AlignmentProblem | null, clampedCount: number): string {
  const { problems, outsidePhoto, allOnPhoto } = strings.photoAlignment;
  if (problem) return problems[problem];
  return clampedCount > 0 ? outsidePhoto(clampedCount) : allOnPhoto;
}

interface AlignmentEditorProps {
  climb: Climb;
  /** Another photo of the climb's wall. */
  photo: Photo;
  /** An automatic result to accept. Without it, the user drags two points. */
  proposal?: { alignment: PhotoAlignment; isCertain: boolean };
  /** Replaces the hint until a point is moved. */
  initialHint?: string;
  /** Of the climb's canvas and of `photo`. */
  titles?: [string, string];
  /** `alignment` maps the climb's canvas to `photo`. A failure shows a toast. */
  onApply: (alignment: PhotoAlignment) => Promise<void>;
}

/** The content of a screen on which the user drags reference points on two photos. */
export function AlignmentEditor({
  climb,
  photo,
  proposal,
  initialHint,
  titles = [strings.photoAlignment.oldPhoto, strings.photoAlignment.newPhoto],
  onApply,
}: AlignmentEditorProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction();
  const [alignment, setAlignment] = useState(
    () => proposal?.alignment ?? createInitialAlignment(climb.holds),
  );
  const [movedSides, setMovedSides] = useState(NO_MOVED_SIDES);

  const oldSize = getCanvasSize(climb);
  const newCanvas = useMemo(() => toPhotoCanvas(photo), [photo]);
  const isProposalShown = alignment === proposal?.alignment;
  const isAnyPointMoved = movedSides.fromPoints || movedSides.toPoints;
  const problem = isProposalShown ? null : findAlignmentProblem(alignment, oldSize, photo);
  const preview = useMemo(
    () => (problem ? undefined : reprojectClimb(climb, newCanvas, alignment)),
    [problem, climb, newCanvas, alignment],
  );
  const clampedCount = preview?.clampedCount ?? 0;
  const hasPerspective = alignment.fromPoints.length === 4;
  const { photoAlignment } = strings;

  const manualSteps = [
    { text: photoAlignment.oldPhotoStep(titles[0]), isCompleted: isAnyPointMoved },
    { text: photoAlignment.newPhotoStep(titles[1]), isCompleted: movedSides.toPoints },
  ];
  const proposalSteps = [
    {
      text: proposal?.isCertain ? photoAlignment.aligned : photoAlignment.alignedUncertainly,
      isCompleted: true,
    },
    { text: photoAlignment.checkStep, isCompleted: false },
  ];

  function movePoints(side: keyof PhotoAlignment, points: Point[]): void {
    setAlignment({ ...alignment, [side]: points });
    setMovedSides({ ...movedSides, [side]: true });
  }

  function togglePerspective(): void {
    // The added points have yet to be put on matching spots.
    if (!hasPerspective) setMovedSides(NO_MOVED_SIDES);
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
            titles={titles}
            onMovePoints={movePoints}
          />
          <HintStrip
            hint={
              initialHint && !isAnyPointMoved && !problem
                ? initialHint
                : getHint(problem, clampedCount)
            }
            isWarning={problem !== null || clampedCount > 0}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <StepBanner steps={isProposalShown ? proposalSteps : manualSteps} />
        <View style={styles.actions}>
          {isProposalShown ? (
            <Button
              variant="secondary"
              label={photoAlignment.useTwoPoints}
              onPress={togglePerspective}
            />
          ) : (
            <Chip
              role="checkbox"
              label={photoAlignment.anotherAngle}
              isSelected={hasPerspective}
              onPress={togglePerspective}
            />
          )}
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
