import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable, useIsLandscape, useStableCallback } from '@/components/ui';
import { listPlacedLimbs } from '@/domain/pose';
import { type Limb, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { MIN_TOUCH_SIZE, radii, spacing, wallColors } from '@/theme';

import type { BetaTool } from './BetaTools';
import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { type EditedBeta, getSelectedStep } from '../rules/editedBeta';
import { isMoveEmpty } from '../rules/moveEditing';
import { findStartLimb } from '../rules/moveSelection';

interface MoveHintProps {
  activeTool: BetaTool | null;
  /** Over the wall, it takes only the room that it needs, and omits the default hint. */
  isOverlay: boolean;
}

function getHint(state: EditedBeta, activeTool: BetaTool | null): string {
  const step = getSelectedStep(state);
  const { hints } = strings.betaEditor;
  const { limbs } = strings.climbing;
  const { pickedLimb } = state.selection;
  const startLimb = findStartLimb(state);
  if (activeTool === 'note') return hints.closePanel;
  if (activeTool === 'skeleton') return hints.dragJoint;
  if (activeTool === 'clip') return hints.clip(step.moveIndex + 1);
  if (pickedLimb) return hints.editLimb(limbs[pickedLimb], step.moveIndex + 1);
  if (startLimb) return hints.placeStartLimb(limbs[startLimb]);
  return isMoveEmpty(step.move) ? hints.fillMove : hints.addMove;
}

/** The selected move's only placed limb, unless that move is the start. */
function findReassignableLimb(state: EditedBeta): Limb | null {
  const { move, moveIndex } = getSelectedStep(state);
  const placedLimbs = listPlacedLimbs(move);
  return moveIndex > 0 && placedLimbs.length === 1 ? placedLimbs[0] : null;
}

function hasOnlyStartHands(state: EditedBeta): boolean {
  return findStartLimb(state) === 'LF' && !getSelectedStep(state).pose.RF;
}

interface OtherLimbButtonProps {
  limb: Limb;
  onPress: (limb: Limb) => void;
}

const OtherLimbButton = memo(function OtherLimbButton({
  limb,
  onPress,
}: OtherLimbButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={strings.betaEditor.reassignLimb(limb, strings.climbing.limbs[limb])}
      onPress={() => onPress(limb)}
      style={styles.button}
    >
      <LimbBadge limb={limb} size={28} />
    </Touchable>
  );
});

function OtherLimbs({ isOverlay }: Pick<MoveHintProps, 'isOverlay'>): ReactElement {
  const actions = useMoveActions();
  const placedLimb = useEditedBeta(findReassignableLimb);
  const reassignLimb = useStableCallback(
    (limb: Limb) => placedLimb && actions.reassignLimb(placedLimb, limb),
  );
  return (
    <>
      <Text
        variant="caption"
        color="onHeader"
        isCompact
        style={isOverlay ? styles.overlayHint : styles.hint}
      >
        {strings.betaEditor.otherLimbs}
      </Text>
      {LIMBS.filter((limb) => limb !== placedLimb).map((limb) => (
        <OtherLimbButton key={limb} limb={limb} onPress={reassignLimb} />
      ))}
    </>
  );
}

function MoveDescription(): ReactElement {
  const step = useEditedBeta(getSelectedStep);
  return (
    <Text variant="chip" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {describeMove(step)}
    </Text>
  );
}

/** Describes the selected move and the current tap action, and offers the move's other limbs. */
export function MoveHint({ activeTool, isOverlay }: MoveHintProps): ReactElement {
  const actions = useMoveActions();
  const overlayStyle = [
    styles.overlay,
    useIsLandscape() ? styles.overlayRow : styles.overlayColumn,
  ];
  const { betaEditor } = strings;
  const isIdle = useEditedBeta(({ selection }) => !activeTool && !selection.pickedLimb);
  const canOmitFeet = useEditedBeta(hasOnlyStartHands);
  const canReassignLimb = useEditedBeta((state) => findReassignableLimb(state) !== null);
  const hint = useEditedBeta((state) => getHint(state, activeTool));

  return (
    <View style={isOverlay ? overlayStyle : styles.row}>
      {isOverlay && hint !== betaEditor.hints.addMove && (
        <Text
          variant="caption"
          color="onHeader"
          isCompact
          numberOfLines={0}
          style={styles.overlayHint}
        >
          {hint}
        </Text>
      )}
      {!isOverlay && (
        <View style={styles.text}>
          <MoveDescription />
          <Text variant="caption" isCompact adjustsFontSizeToFit style={styles.hint}>
            {hint}
          </Text>
        </View>
      )}
      {isIdle && canOmitFeet && (
        <Touchable onPress={actions.endStart} style={styles.button}>
          <Text variant="chip" isCompact style={styles.buttonLabel}>
            {betaEditor.handsOnly}
          </Text>
        </Touchable>
      )}
      {isIdle && canReassignLimb && <OtherLimbs isOverlay={isOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is constant, so that the wall does not shift when the buttons appear.
  row: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: wallColors.hintStrip,
  },
  overlay: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: wallColors.overlay,
    pointerEvents: 'box-none',
  },
  // On a narrow wall, a row would cover the start's footholds. A low wall has no room for a column.
  overlayColumn: { maxWidth: 108 },
  overlayRow: { maxWidth: 190, flexDirection: 'row' },
  overlayHint: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  text: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  hint: { color: wallColors.hintText },
  button: { alignItems: 'center', justifyContent: 'center' },
  buttonLabel: { paddingHorizontal: spacing.sm, color: wallColors.highlight },
});
