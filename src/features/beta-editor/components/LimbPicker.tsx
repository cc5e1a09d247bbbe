import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable } from '@/components/ui';
import { getById } from '@/domain/collections';
import { type Limb, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { type EditedBeta, getSelectedStep } from '../rules/editedBeta';
import { findActiveLimb } from '../rules/moveSelection';

function describePosition(state: EditedBeta, limb: Limb): string {
  const position = getSelectedStep(state).pose[limb];
  if (position?.state === 'onHold') {
    const { type } = getById(state.climb.holds, position.holdId);
    return type ? strings.climbing.holdTypes[type] : strings.climbing.untypedHold;
  }
  return strings.betaEditor.limbStates[position?.state ?? 'unset'];
}

function LimbButton({ limb }: { limb: Limb }): ReactElement {
  const styles = useStyles(createStyles);
  const actions = useMoveActions();
  const status = useEditedBeta((state) => describePosition(state, limb));
  const isSelected = useEditedBeta((state) => limb === findActiveLimb(state));
  return (
    <Touchable
      role="radio"
      aria-label={`${strings.climbing.limbs[limb]}: ${status}`}
      aria-checked={isSelected}
      onPress={() => actions.togglePickedLimb(limb)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <LimbBadge limb={limb} />
      <Text
        variant="badge"
        color={isSelected ? 'onSelected' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {status}
      </Text>
    </Touchable>
  );
}

interface ActionButtonProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function ActionButton({ label, disabled, onPress }: ActionButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles.action]}
    >
      <Text variant="caption" maxFontSizeMultiplier={1.1} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function canReleaseLimb(state: EditedBeta): boolean {
  const limb = findActiveLimb(state);
  return limb !== undefined && getSelectedStep(state).pose[limb]?.state !== 'released';
}

function ReleaseButton(): ReactElement {
  const actions = useMoveActions();
  const isEnabled = useEditedBeta(canReleaseLimb);
  return (
    <ActionButton
      label={strings.betaEditor.releaseLimb}
      disabled={!isEnabled}
      onPress={actions.releaseLimb}
    />
  );
}

function findResettableLimb(state: EditedBeta): Limb | null {
  const { move, changedLimbs } = getSelectedStep(state);
  const limb = state.selection.pickedLimb ?? (changedLimbs.length === 1 ? changedLimbs[0] : null);
  return limb && move.limbs[limb] ? limb : null;
}

function ResetButton(): ReactElement {
  const actions = useMoveActions();
  const limb = useEditedBeta(findResettableLimb);
  return (
    <ActionButton
      label={strings.betaEditor.resetLimb}
      disabled={!limb}
      onPress={() => limb && actions.resetLimb(limb)}
    />
  );
}

export function LimbPicker(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={strings.betaEditor.limb} style={styles.limbs}>
        {LIMBS.map((limb) => (
          <LimbButton key={limb} limb={limb} />
        ))}
      </View>
      <ReleaseButton />
      <ResetButton />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
    limbs: { flex: 4, flexDirection: 'row', gap: spacing.xs },
    button: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      backgroundColor: colors.inset,
    },
    selected: { backgroundColor: colors.selected },
    action: { borderWidth: 1.5, borderColor: colors.border },
    actionLabel: { lineHeight: 14, textAlign: 'center' },
  });
