import { createContext, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { FallBadge, Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { radii, type Theme, useStyles } from '@/theme';

import { MoveCell } from './MoveCell';
import { type ComparisonStep, SIDES } from '../rules/alignMoveSequences';
import { type ComparedBeta, countFalls, findMoveStep } from '../rules/comparedBeta';

export const STEP_COLUMN_SIZE = { width: 68, height: 88 };
/** The padding above and below a column into which its fall badges extend. */
export const BADGE_MARGIN = 8;
const COLUMN_MARGIN = 2;

/** The selected step's index. As a prop of the columns, it would render the list on every step. */
export const SelectedStepContext = createContext(0);

interface StepColumnProps {
  sideA: ComparedBeta;
  sideB: ComparedBeta;
  step: ComparisonStep;
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

export function StepColumn({
  sideA,
  sideB,
  step,
  stepIndex,
  onSelect,
}: StepColumnProps): ReactElement {
  const styles = useStyles(createStyles);
  const isSelected = use(SelectedStepContext) === stepIndex;
  const { isDifferent } = step;
  const fallCounts = { A: countFalls(sideA, step.A), B: countFalls(sideB, step.B) };
  const fallLabels = SIDES.filter((side) => fallCounts[side] > 0).map((side) =>
    strings.compare.fallCount(side, fallCounts[side]),
  );
  return (
    <Touchable
      role="radio"
      aria-label={[strings.compare.stepLabel(stepIndex + 1, isDifferent), ...fallLabels].join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(stepIndex)}
      style={[styles.column, isDifferent && styles.different, isSelected && styles.selected]}
    >
      <MoveCell step={findMoveStep(sideA, step.A)} />
      <Text variant="heading" color="warningText" allowFontScaling={false} style={styles.sign}>
        {isDifferent ? strings.compare.differenceSign : ''}
      </Text>
      <MoveCell step={findMoveStep(sideB, step.B)} />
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
    fallsA: { position: 'absolute', top: -BADGE_MARGIN - 2, left: -2 },
    fallsB: { position: 'absolute', bottom: -BADGE_MARGIN - 2, left: -2 },
    sign: { height: 16, lineHeight: 17 },
  });
