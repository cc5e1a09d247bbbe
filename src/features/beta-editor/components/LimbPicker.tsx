import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable, useStableCallback } from '@/components/ui';
import { getById } from '@/domain/collections';
import type { MoveStep } from '@/domain/moveSteps';
import { type Hold, type Limb, type LimbPosition, LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import type { MoveActions } from '../hooks/useMoveEditor';
import { findActiveLimb, type MoveEditingState } from '../rules/moveSelection';

interface LimbPickerProps {
  holds: Hold[];
  state: MoveEditingState;
  step: MoveStep;
  actions: MoveActions;
}

function describePosition(holds: Hold[], position: LimbPosition | undefined): string {
  if (position?.state === 'onHold') {
    const { type } = getById(holds, position.holdId);
    return type ? strings.climbing.holdTypes[type] : strings.climbing.untypedHold;
  }
  return strings.betaEditor.limbStates[position?.state ?? 'unset'];
}

interface LimbButtonProps {
  limb: Limb;
  status: string;
  isSelected: boolean;
  onPress: () => void;
}

function LimbButton({ limb, status, isSelected, onPress }: LimbButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const handlePress = useStableCallback(onPress);
  return (
    <Touchable
      role="radio"
      aria-label={`${strings.climbing.limbs[limb]}: ${status}`}
      aria-checked={isSelected}
      onPress={() => handlePress()}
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

export function LimbPicker({ holds, state, step, actions }: LimbPickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { move, pose, changedLimbs } = step;
  const { pickedLimb } = state.selection;
  const activeLimb = findActiveLimb(state);
  const limbToReset = pickedLimb ?? (changedLimbs.length === 1 ? changedLimbs[0] : null);

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={strings.betaEditor.limb} style={styles.limbs}>
        {LIMBS.map((limb) => (
          <LimbButton
            key={limb}
            limb={limb}
            status={describePosition(holds, pose[limb])}
            isSelected={limb === activeLimb}
            onPress={() => actions.pickLimb(limb === pickedLimb ? null : limb)}
          />
        ))}
      </View>
      <ActionButton
        label={strings.betaEditor.releaseLimb}
        disabled={!activeLimb || pose[activeLimb]?.state === 'released'}
        onPress={actions.releaseLimb}
      />
      <ActionButton
        label={strings.betaEditor.resetLimb}
        disabled={!limbToReset || !move.limbs[limbToReset]}
        onPress={() => limbToReset && actions.resetLimb(limbToReset)}
      />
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
