import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Button, IconButton, Text } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing } from '@/theme';

import type { MoveTiming } from '../hooks/useMoveTiming';

interface TimingControlsProps {
  steps: MoveStep[];
  timing: MoveTiming;
  isDisabled: boolean;
  onWatch: () => void;
}

/** Names the move to watch for. Its height is constant, so the button stays under the thumb. */
export function TimingControls({
  steps,
  timing: { moveIndex, markMove, stepBack },
  isDisabled,
  onWatch,
}: TimingControlsProps): ReactElement {
  const step = steps.at(moveIndex);
  const { timing } = strings.video;
  const markLabel = moveIndex === 0 ? timing.markStart : timing.markMove;

  return (
    <View style={styles.controls}>
      <View style={styles.caption}>
        {step ? (
          <>
            <View style={styles.row}>
              <Text variant="label" color="mutedText" isCompact>
                {strings.climbing.moveOfTotal(moveIndex + 1, steps.length)}
              </Text>
              {step.changedLimbs.map((limb) => (
                <LimbBadge key={limb} limb={limb} />
              ))}
            </View>
            <Text variant="title" isCompact adjustsFontSizeToFit>
              {describeMove(step)}
            </Text>
            <Text variant="secondary" color="mutedText" isCompact>
              {moveIndex === 0 ? timing.startHint : timing.moveHint}
            </Text>
          </>
        ) : (
          <Text variant="title" color="successText">
            {timing.finished}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="arrow-undo-outline"
          label={timing.stepBack}
          disabled={isDisabled || moveIndex === 0}
          onPress={stepBack}
        />
        <Button
          icon={step ? 'stopwatch-outline' : 'play'}
          label={step ? markLabel : timing.watch}
          disabled={isDisabled}
          onPress={step ? markMove : onWatch}
          style={styles.mainButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  caption: { minHeight: 76, justifyContent: 'center', paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1, minHeight: 60 },
});
