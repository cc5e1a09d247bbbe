import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, Touchable } from '@/components/ui';
import { getById } from '@/domain/collections';
import type { Pose } from '@/domain/pose';
import { type Hold, type Limb, type LimbPosition, LIMBS, type Move } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import type { MoveActions } from '../hooks/useMoveEditor';

interface LimbPickerProps {
  holds: Hold[];
  move: Move;
  pose: Pose;
  selectedLimb: Limb;
  actions: MoveActions;
}

function describePosition(holds: Hold[], position: LimbPosition | undefined): string {
  if (position?.state === 'onHold') {
    const { type } = getById(holds, position.holdId);
    return type ? strings.climbing.holdTypes[type] : strings.climbing.untypedHold;
  }
  return strings.betaEditor.limbStates[position?.state ?? 'unset'];
}

export function LimbPicker({
  holds,
  move,
  pose,
  selectedLimb,
  actions,
}: LimbPickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const limbActions = [
    {
      label: strings.betaEditor.releaseLimb,
      disabled: pose[selectedLimb]?.state === 'released',
      onPress: actions.releaseLimb,
    },
    {
      label: strings.betaEditor.resetLimb,
      disabled: !move.limbs[selectedLimb],
      onPress: actions.resetLimb,
    },
  ];

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={strings.betaEditor.limb} style={styles.limbs}>
        {LIMBS.map((limb) => {
          const isSelected = limb === selectedLimb;
          const status = describePosition(holds, pose[limb]);
          return (
            <Touchable
              key={limb}
              role="radio"
              aria-label={`${strings.climbing.limbs[limb]}: ${status}`}
              aria-checked={isSelected}
              onPress={() => actions.selectLimb(limb)}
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
        })}
      </View>
      {limbActions.map(({ label, disabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.button, styles.action]}
        >
          <Text variant="caption" maxFontSizeMultiplier={1.1} style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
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
