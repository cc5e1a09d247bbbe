import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlaybackControls, WallLayout } from '@/canvas';
import { Chip, IconButton, KeepAwakeWhileFocused, Screen } from '@/components/ui';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { BetaPicker } from '../components/BetaPicker';
import { CaptionRow } from '../components/CaptionRow';
import { ComparePanes } from '../components/ComparePanes';
import { DifferenceSummary } from '../components/DifferenceSummary';
import { StepStrip } from '../components/StepStrip';
import { useComparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';

/** In a smaller window, a CaptionRow would leave the walls about 160 points of height. */
const MIN_WINDOW_SIDE_FOR_CAPTION_ROW = 360;

export function CompareScreen(): ReactElement {
  // Nothing is edited here, and a snapshot keeps both betas even if a failed write removes one.
  const [climb] = useState(useOpenClimb());
  const comparison = useComparison(climb);
  const { sides, playback, chooseBeta, isAligned, toggleAligned, isOverlaid } = comparison;
  const { width, height } = useWindowDimensions();
  const hasCaptionRow = Math.min(width, height) >= MIN_WINDOW_SIDE_FOR_CAPTION_ROW;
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
                  onChoose={(beta) => chooseBeta(side, beta)}
                />
              ))}
            </View>
            <ComparePanes climb={climb} comparison={comparison} />
            {hasCaptionRow && <CaptionRow comparison={comparison} />}
          </>
        }
      >
        <DifferenceSummary comparison={comparison} hasMoveLines={!hasCaptionRow} />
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
});
