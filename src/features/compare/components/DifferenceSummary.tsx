import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, Text, Touchable, useIsLandscape, useScrollReset } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { HunkSheet } from './HunkSheet';
import type { Comparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';
import { describeSideMove, findMoveStep } from '../rules/comparedBeta';
import { describeDifference } from '../rules/describeDifference';
import { describeHunk } from '../rules/describeHunk';
import { findNextDifference } from '../rules/stepNavigation';

function HunkCounts({ hunks }: Pick<Comparison, 'hunks'>): ReactElement {
  return (
    <View style={styles.summaryLine}>
      <Text
        variant="chip"
        color="accentText"
        isCompact
        numberOfLines={2}
        style={styles.summaryText}
      >
        {strings.compare.hunkCounts(hunks.hand.length, hunks.foot.length)}
      </Text>
      <Icon name="chevron-down" size={16} color="accentText" />
    </View>
  );
}

interface DifferenceSummaryProps {
  comparison: Comparison;
  /** Adds a line for each side's move, for a window with no room for a CaptionRow. */
  hasMoveLines: boolean;
}

function StepDescription({ comparison, hasMoveLines }: DifferenceSummaryProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { sides, steps, playback, activeHunk, isSameTarget } = comparison;
  const scrollRef = useScrollReset(playback.moveIndex);
  const step = steps[playback.moveIndex];
  const difference = activeHunk
    ? describeHunk(activeHunk, isSameTarget)
    : describeDifference(
        findMoveStep(sides.A, step.A),
        findMoveStep(sides.B, step.B),
        isSameTarget,
      );
  return (
    <View style={isLandscape ? styles.fill : styles.fixedHeight}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={styles.description}
      >
        <Text
          variant={hasMoveLines ? 'chip' : 'strong'}
          color={activeHunk || step.isDifferent ? 'text' : 'mutedText'}
        >
          {difference}
        </Text>
        {hasMoveLines &&
          SIDES.map((side) => (
            <Text key={side} variant="chip" color="mutedText">
              {strings.compare.sideMove(side, describeSideMove(sides[side], step[side]))}
            </Text>
          ))}
      </ScrollView>
    </View>
  );
}

/** Counts the hunks, describes the current difference, and navigates to the next one. */
export function DifferenceSummary({
  comparison,
  hasMoveLines,
}: DifferenceSummaryProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { steps, playback, hunks } = comparison;
  const stepIndex = playback.moveIndex;
  const nextDifferenceIndex = findNextDifference(steps, stepIndex);
  const { compare } = strings;
  const hasHunks = hunks.hand.length + hunks.foot.length > 0;
  const stepCounter = (
    <Text variant="caption" color="mutedText" isCompact>
      {compare.stepOfTotal(stepIndex + 1, steps.length)}
    </Text>
  );

  return (
    <>
      <View style={styles.heading}>
        {hasHunks ? (
          <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
            <HunkCounts hunks={hunks} />
            {stepCounter}
          </Touchable>
        ) : (
          <View style={styles.summary}>
            <Text variant="chip" isCompact>
              {nextDifferenceIndex === -1 ? compare.noDifferences : compare.noHunks}
            </Text>
            {stepCounter}
          </View>
        )}
        <Button
          variant="text"
          label={compare.nextDifference}
          disabled={nextDifferenceIndex === -1 || nextDifferenceIndex === stepIndex}
          onPress={() => playback.playSingleMove(nextDifferenceIndex)}
        />
      </View>
      <StepDescription comparison={comparison} hasMoveLines={hasMoveLines} />
      {isSheetOpen && <HunkSheet comparison={comparison} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  summary: { flex: 1, justifyContent: 'center' },
  summaryLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  summaryText: { flexShrink: 1 },
  fill: { flex: 1 },
  fixedHeight: { height: 52 },
  description: { paddingHorizontal: spacing.md },
});
