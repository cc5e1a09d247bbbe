import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable } from '@/components/ui';
import { listPlacedLimbs } from '@/domain/pose';
import { type Limb, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { MIN_TOUCH_SIZE, radii, spacing, wallColors } from '@/theme';

import type { BetaTool } from './BetaTools';
import { type EditedBeta, useEditedBeta } from '../hooks/useEditedBeta';
import { isMoveEmpty } from '../rules/moveEditing';
import { findStartLimb } from '../rules/moveSelection';

interface MoveHintProps {
  activeTool: BetaTool | null;
  /** Over the wall, it takes only the room that it needs, and omits the default hint. */
  isOverlay: boolean;
}

function getHint(state: EditedBeta, activeTool: BetaTool | null): string {
  const { step } = state;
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

function OtherLimbButton({ limb, onPress }: { limb: Limb; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={strings.betaEditor.reassignLimb(limb, strings.climbing.limbs[limb])}
      onPress={onPress}
      style={styles.button}
    >
      <LimbBadge limb={limb} size={28} />
    </Touchable>
  );
}

interface OtherLimbsProps {
  placedLimb: Limb;
  isOverlay: boolean;
  onReassign: (fromLimb: Limb, toLimb: Limb) => void;
}

function OtherLimbs({ placedLimb, isOverlay, onReassign }: OtherLimbsProps): ReactElement {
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
        <OtherLimbButton key={limb} limb={limb} onPress={() => onReassign(placedLimb, limb)} />
      ))}
    </>
  );
}

/** Describes the selected move and the current tap action, and offers the move's other limbs. */
export function MoveHint({ activeTool, isOverlay }: MoveHintProps): ReactElement {
  const state = useEditedBeta();
  const { step, actions } = state;
  const { betaEditor } = strings;
  const isIdle = !activeTool && !state.selection.pickedLimb;
  const canOmitFeet = isIdle && findStartLimb(state) === 'LF' && !step.pose.RF;
  const placedLimbs = listPlacedLimbs(step.move);
  const canReassignLimb = isIdle && step.moveIndex > 0 && placedLimbs.length === 1;
  const hint = getHint(state, activeTool);

  return (
    <View style={[styles.row, isOverlay && styles.overlay]}>
      {isOverlay && hint !== betaEditor.hints.addMove && (
        <Text
          variant="caption"
          color="onHeader"
          isCompact
          numberOfLines={2}
          style={styles.overlayHint}
        >
          {hint}
        </Text>
      )}
      {!isOverlay && (
        <View style={styles.text}>
          <Text variant="chip" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {describeMove(step)}
          </Text>
          <Text variant="caption" isCompact adjustsFontSizeToFit style={styles.hint}>
            {hint}
          </Text>
        </View>
      )}
      {canOmitFeet && (
        <Touchable onPress={actions.endStart} style={styles.button}>
          <Text variant="chip" isCompact style={styles.buttonLabel}>
            {betaEditor.handsOnly}
          </Text>
        </Touchable>
      )}
      {canReassignLimb && (
        <OtherLimbs
          placedLimb={placedLimbs[0]}
          isOverlay={isOverlay}
          onReassign={actions.reassignLimb}
        />
      )}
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
    maxWidth: '95%',
    borderRadius: radii.pill,
    backgroundColor: wallColors.overlay,
    pointerEvents: 'box-none',
  },
  overlayHint: { flexShrink: 1, paddingHorizontal: spacing.md, pointerEvents: 'none' },
  text: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  hint: { color: wallColors.hintText },
  button: { alignItems: 'center', justifyContent: 'center' },
  buttonLabel: { paddingHorizontal: spacing.md, color: wallColors.highlight },
});
