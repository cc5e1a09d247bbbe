import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { FallBadge, Icon, Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { radii, type Theme, useStyles } from '@/theme';

import { type Comparison, countFalls, findChange } from '../hooks/useComparison';
import { type Side, SIDES } from '../rules/alignMoveSequences';

export const STEP_COLUMN_SIZE = { width: 68, height: 88 };
/** The room above and below a column into which its fall badges extend. */
export const BADGE_MARGIN = 8;
const COLUMN_MARGIN = 2;
const MAX_BADGE_COUNT = 2;

interface StepColumnProps {
  comparison: Comparison;
  stepIndex: number;
}

/** A side's move number and changed limbs. */
function MoveCell({ comparison, stepIndex, side }: StepColumnProps & { side: Side }): ReactElement {
  const styles = useStyles(createStyles);
  const change = findChange(comparison, stepIndex, side);
  const limbs = change?.changedLimbs ?? [];
  return (
    <View style={styles.cell}>
      <Text variant="caption" allowFontScaling={false}>
        {change ? change.moveIndex + 1 : strings.compare.noMove}
      </Text>
      {limbs.length > MAX_BADGE_COUNT ? (
        <Icon name="body" size={18} />
      ) : (
        limbs.map((limb) => (
          <LimbBadge
            key={limb}
            limb={limb}
            size={19}
            isReleased={change?.pose[limb]?.state === 'released'}
          />
        ))
      )}
    </View>
  );
}

export function StepColumn({ comparison, stepIndex }: StepColumnProps): ReactElement {
  const styles = useStyles(createStyles);
  const { steps, playback } = comparison;
  const { isDifferent } = steps[stepIndex];
  const isSelected = stepIndex === playback.moveIndex;
  const fallCounts = {
    A: countFalls(comparison, stepIndex, 'A'),
    B: countFalls(comparison, stepIndex, 'B'),
  };
  const fallLabels = SIDES.filter((side) => fallCounts[side] > 0).map((side) =>
    strings.compare.fallCount(side, fallCounts[side]),
  );
  return (
    <Touchable
      role="radio"
      aria-label={[strings.compare.stepLabel(stepIndex + 1, isDifferent), ...fallLabels].join(', ')}
      aria-checked={isSelected}
      onPress={() => playback.goToMove(stepIndex)}
      style={[styles.column, isDifferent && styles.different, isSelected && styles.selected]}
    >
      <MoveCell comparison={comparison} stepIndex={stepIndex} side="A" />
      <Text variant="heading" color="warningText" allowFontScaling={false} style={styles.sign}>
        {isDifferent ? strings.compare.differenceSign : ''}
      </Text>
      <MoveCell comparison={comparison} stepIndex={stepIndex} side="B" />
      <FallBadge fallCount={fallCounts.A} style={styles.fallsA} />
      <FallBadge fallCount={fallCounts.B} style={styles.fallsB} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: {
      width: STEP_COLUMN_SIZE.width - 2 * COLUMN_MARGIN,
      height: STEP_COLUMN_SIZE.height - 2 * BADGE_MARGIN,
      alignItems: 'center',
      marginHorizontal: COLUMN_MARGIN,
      marginVertical: BADGE_MARGIN,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: 'transparent',
      backgroundColor: colors.inset,
    },
    different: { backgroundColor: `${colors.warning}33` },
    selected: { borderColor: colors.text },
    cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
    fallsA: { position: 'absolute', top: -BADGE_MARGIN - 2, left: -2 },
    fallsB: { position: 'absolute', bottom: -BADGE_MARGIN - 2, left: -2 },
    sign: { height: 16, lineHeight: 17 },
  });
