import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable } from '@/components/ui';
import { getById } from '@/domain/collections';
import { type Hold, type Limb, type LimbPosition, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { useEditedBeta } from '../hooks/useEditedBeta';
import { findActiveLimb } from '../rules/moveSelection';

function describePosition(holds: Hold[], position: LimbPosition | undefined): string {
  if (position?.state === 'onHold') {
    const { type } = getById(holds, position.holdId);
    return type ? strings.climbing.holdTypes[type] : strings.climbing.untypedHold;
  }
  return strings.betaEditor.limbStates[position?.state ?? 'unset'];
}

function LimbButton({ limb }: { limb: Limb }): ReactElement {
  const styles = useStyles(createStyles);
  const editedBeta = useEditedBeta();
  const { climb, selection, step, actions } = editedBeta;
  const status = describePosition(climb.holds, step.pose[limb]);
  const isSelected = limb === findActiveLimb(editedBeta);
  const isPicked = limb === selection.pickedLimb;
  return (
    <Touchable
      role="radio"
      aria-label={`${strings.climbing.limbs[limb]}: ${status}`}
      aria-checked={isSelected}
      onPress={() => actions.pickLimb(isPicked ? null : limb)}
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

function ReleaseButton(): ReactElement {
  const editedBeta = useEditedBeta();
  const { step, actions } = editedBeta;
  const activeLimb = findActiveLimb(editedBeta);
  return (
    <ActionButton
      label={strings.betaEditor.releaseLimb}
      disabled={!activeLimb || step.pose[activeLimb]?.state === 'released'}
      onPress={actions.releaseLimb}
    />
  );
}

function ResetButton(): ReactElement {
  const { selection, step, actions } = useEditedBeta();
  const { move, changedLimbs } = step;
  const limb = selection.pickedLimb ?? (changedLimbs.length === 1 ? changedLimbs[0] : null);
  return (
    <ActionButton
      label={strings.betaEditor.resetLimb}
      disabled={!limb || !move.limbs[limb]}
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
