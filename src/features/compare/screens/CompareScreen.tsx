import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaybackControls, useAutoViewport, WallLayout } from '@/canvas';
import { getAutoViewport } from '@/canvas/autoViewport';
import { getRouteBounds } from '@/canvas/stepBounds';
import { Chip, IconButton, KeepAwakeWhileFocused, Screen } from '@/components/ui';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { BetaPicker } from '../components/BetaPicker';
import { CaptionRow } from '../components/CaptionRow';
import { ComparePane } from '../components/ComparePane';
import { DifferenceSummary } from '../components/DifferenceSummary';
import { OverlayPane } from '../components/OverlayPane';
import { StepStrip } from '../components/StepStrip';
import { useComparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';

export function CompareScreen(): ReactElement {
  // Nothing is edited here, and a snapshot keeps both betas even if a failed write removes one.
  const [climb] = useState(useOpenClimb());
  const comparison = useComparison(climb);
  const { sides, steps, playback, isAligned, toggleAligned, isOverlaid } = comparison;
  const routeBounds = useMemo(
    () => getRouteBounds([sides.A.sequence, sides.B.sequence]),
    [sides.A.sequence, sides.B.sequence],
  );
  const climbers = SIDES.map((side) => ({
    sequence: sides[side].sequence,
    moveIndex: getDisplayedMoveIndex(steps, playback.moveIndex, side),
  }));
  const autoViewport = useAutoViewport(
    climb,
    (layout) => getAutoViewport(routeBounds, climbers, layout),
    playback.motionDurationMs,
  );

  const paneProps = { climb, comparison, autoViewport };
  const overlayButton = (
    <IconButton
      variant="header"
      icon={isOverlaid ? 'layers' : 'layers-outline'}
      label={isOverlaid ? strings.compare.sideBySide : strings.compare.overlay}
      onPress={comparison.toggleOverlaid}
    />
  );

  return (
    <Screen
      title={strings.compare.title}
      subtitle={climb.name}
      background="surface"
      headerRight={overlayButton}
    >
      <KeepAwakeWhileFocused />
      <WallLayout
        wall={
          <>
            <View style={styles.pickers}>
              {SIDES.map((side) => (
                <BetaPicker
                  key={side}
                  side={side}
                  climb={climb}
                  chosenBeta={sides[side].beta}
                  onChoose={(beta) => comparison.chooseBeta(side, beta)}
                />
              ))}
            </View>
            <View style={styles.panes}>
              {isOverlaid ? (
                <OverlayPane {...paneProps} />
              ) : (
                SIDES.map((side) => <ComparePane key={side} side={side} {...paneProps} />)
              )}
            </View>
            <CaptionRow comparison={comparison} />
          </>
        }
      >
        <DifferenceSummary comparison={comparison} />
        <StepStrip comparison={comparison} />
        <PlaybackControls
          playback={playback}
          leadingControl={
            <Chip
              role="checkbox"
              label={strings.compare.lineUp}
              isSelected={isAligned}
              onPress={toggleAligned}
            />
          }
        />
      </WallLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row' },
  panes: { flex: 1, flexDirection: 'row', gap: 2 },
});
